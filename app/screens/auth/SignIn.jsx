import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { CodeForm } from '../../../components/auth/CodeForm';
import { DestinationForm } from '../../../components/auth/DestinationForm';
import { LanguageSwitch } from '../../../components/auth/LanguageSwitch';
import { LinkedAddress } from '../../../components/auth/LinkedAddress';
import { useSignIn } from '../../../components/auth/useSignIn';
import { Welcome } from '../../../components/auth/Welcome';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { Toggle } from '../../../components/ui/ChoiceRow';
import { FormScroll } from '../../../components/ui/FormScroll';
import { Heading } from '../../../components/ui/Heading';
import { Page } from '../../../components/ui/Page';
import { Text } from '../../../components/ui/Text';
import { useIsWide } from '../../../components/ui/useIsWide';
import { useHostQuery } from '../../../store/api';
import { selectExpired } from '../../../store/session';
import { launchLink } from '../../../utils/launchLink';

function FirstStep({ arrival, flow }) {
  const { draft, link, change, requestCode, openCodeStep } = flow;
  const { t } = useTranslation();
  const host = useHostQuery().data;
  const expired = useSelector(selectExpired);
  if (flow.isReadingLink) return <Text variant="caption">{t('common.loading')}</Text>;
  const sending = { onSend: () => requestCode().then(openCodeStep), onHaveCode: openCodeStep };
  const sharedComputer = Platform.OS === 'web' && (
    <Toggle
      label={t('signIn.shared')}
      detail={t('signIn.sharedDetail')}
      value={draft.sharedComputer}
      onChange={(value) => change({ sharedComputer: value })}
    />
  );
  if (link)
    return (
      <LinkedAddress {...sending} hint={link.hint} onOther={flow.typeAddress}>
        {sharedComputer}
      </LinkedAddress>
    );
  return (
    <>
      {expired && <Callout tone="attention" text={t('errors.not_signed_in')} />}
      {arrival && <Callout icon="mail-open" text={t(`arrival.${arrival}`)} />}
      <DestinationForm
        {...sending}
        kind={host?.offersPhone === false ? 'email' : 'destination'}
        value={draft.destination}
        onChange={(destination) => change({ destination })}
      >
        {sharedComputer}
      </DestinationForm>
    </>
  );
}

export function SignIn({ onCodeSent }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const flow = useSignIn();
  const arrival = launchLink().match(/\/(invite|join)\//)?.[1];
  useEffect(() => {
    if (flow.sent) onCodeSent();
  }, [flow.sent, onCodeSent]);
  return (
    <Page>
      <FormScroll contentContainerStyle={{ flexGrow: 1, padding: 16, paddingBottom: bottom + 16 }}>
        <View className="items-end pb-4">
          <LanguageSwitch />
        </View>
        <View className={`items-center ${isWide ? 'grow flex-row justify-center gap-12 pb-16' : 'gap-6'}`}>
          {/* On a phone the code's boxes must stay above the keyboard. */}
          {(isWide || !(flow.sent || arrival || flow.link || flow.isReadingLink)) && <Welcome />}
          <Card strip="accent" className="w-full max-w-[420px]">
            <View className="gap-4">
              <Heading label={t('app.name')} title={t(flow.sent ? 'signIn.codeTitle' : 'signIn.title')} />
              {flow.link && <Text variant="heading">{flow.link.communityName}</Text>}
              {flow.sent ? (
                <CodeForm
                  destination={flow.sent.destination}
                  token={flow.sent.token}
                  clientId={flow.sent.clientId}
                  submitLabel={t('signIn.submit')}
                  onSubmit={flow.submitCode}
                  onResend={flow.requestCode}
                  onBack={flow.leaveCodeStep}
                />
              ) : (
                <FirstStep arrival={arrival} flow={flow} />
              )}
            </View>
          </Card>
        </View>
      </FormScroll>
    </Page>
  );
}
