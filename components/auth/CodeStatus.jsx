import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadCodeStatusMutation } from '../../store/auth';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';

const ASK_AGAIN_MS = { sending: 1000, held: 5000, unanswered: 5000 };

/** Says what became of the code that this device asked for. Give it a new `key` for each new code. */
export function CodeStatus({ destination, token, clientId }) {
  const { t } = useTranslation();
  const [readStatus] = useReadCodeStatusMutation();
  const [{ state, reason }, setStatus] = useState({});

  useEffect(() => {
    let timer;
    let isShown = true;
    async function ask() {
      const status = (await readStatus({ destination, token, clientId })).data ?? { state: 'unanswered' };
      if (!isShown) return;
      setStatus(status);
      if (status.state in ASK_AGAIN_MS) timer = setTimeout(ask, ASK_AGAIN_MS[status.state]);
    }
    ask();
    return () => {
      isShown = false;
      clearTimeout(timer);
    };
  }, [readStatus, destination, token, clientId]);

  if (state === 'refused') {
    const text = t('sending.code.refused', { reason: t(`undeliverable.${reason}`) });
    return <Callout role="alert" tone="danger" icon="warning" text={text} />;
  }
  if (state === 'held')
    return <Callout role="alert" tone="amber" icon="hourglass" text={t('sending.code.held')} />;
  if (state === 'printed') {
    const channel = /[@＠]/.test(destination) ? 'email' : 'sms';
    return <Callout tone="amber" icon="terminal" text={t(`sending.code.printed.${channel}`)} />;
  }
  // The line keeps its place, so that the boxes below do not move under a finger.
  return (
    <Text variant="caption">{['sending', 'sent'].includes(state) ? t(`sending.code.${state}`) : ' '}</Text>
  );
}
