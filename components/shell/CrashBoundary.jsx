import { Component, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PICKER_PATH } from '../../domain/picker';
import { useHostQuery } from '../../store/api';
import { relaunchAt } from '../../utils/launchLink';
import { whenReportsNeeded } from '../../utils/whenReportsNeeded';
import { Button } from '../ui/Button';
import { COLUMN, Page } from '../ui/Page';
import { EmptyState } from '../ui/states';

const loadAndReport = (dsn, error) =>
  import('../../utils/crashReports')
    .then(({ reportCrashes }) => reportCrashes(dsn, error))
    // The app carries on without reports.
    .catch(() => {});

function CrashReports({ error }) {
  const dsn = useHostQuery().data?.sentryDsn;
  useEffect(() => {
    if (!dsn) return;
    if (error) loadAndReport(dsn, error);
    return whenReportsNeeded((unhandled) => loadAndReport(dsn, unhandled));
  }, [dsn, error]);
  return null;
}

function CrashScreen({ onLeave }) {
  const { t } = useTranslation();
  return (
    <Page>
      <ScrollView contentContainerClassName="grow justify-center">
        <View role="alert" className={COLUMN}>
          <EmptyState icon="bandage" tone="attention" title={t('crash.title')} body={t('crash.body')}>
            <Button className="mt-3" icon="refresh" label={t('crash.leave')} onPress={onLeave} />
          </EmptyState>
        </View>
      </ScrollView>
    </Page>
  );
}

/** The way back leads to the list of communities, since the screen that crashed might only crash again. */
export class CrashBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError = (error) => ({ error });

  leave = () => relaunchAt(PICKER_PATH, () => this.setState({ error: null }));

  render() {
    const { error } = this.state;
    return (
      <>
        <CrashReports error={error} />
        {error ? <CrashScreen onLeave={this.leave} /> : this.props.children}
      </>
    );
  }
}
