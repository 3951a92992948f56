import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { saveLatestRelease, watchForNewRelease } from '../../utils/serviceWorker';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const QUIET_MS = 2000;

const selectIsQuiet = ({ api, connection }) =>
  connection === 'online' && Object.values(api.queries).every(({ status }) => status !== 'pending');

/** Saves the app for offline use once the first screen has all it needs, and offers a new release when one comes. */
export function ReleaseKeeper() {
  const { t } = useTranslation();
  const [hasAsked, setHasAsked] = useState(false);
  const [hasNewRelease, setHasNewRelease] = useState(false);
  const isTimeToAsk = useSelector((state) => !hasAsked && selectIsQuiet(state));

  useEffect(() => watchForNewRelease(() => setHasNewRelease(true)), []);
  useEffect(() => {
    if (!isTimeToAsk) return;
    const timer = setTimeout(() => {
      setHasAsked(true);
      saveLatestRelease();
    }, QUIET_MS);
    return () => clearTimeout(timer);
  }, [isTimeToAsk]);

  if (!hasNewRelease) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-3 bg-accent-tint px-4 py-2">
      <Text variant="label" colour="accent-ink" className="shrink">
        {t('offline.newRelease')}
      </Text>
      <Button small label={t('offline.update')} onPress={() => window.location.reload()} />
    </View>
  );
}
