import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useConfirm } from '../../context/DialogContext';
import { messageUnqueued } from '../../store/outbox';
import { cancelMessage, queueMessage } from '../../store/outboxSender';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/TextField';
import { Bubble } from './Message';

function Refusal({ message }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();

  async function discard() {
    const question = {
      title: t('chat.discardUnsent'),
      confirmLabel: t('common.delete'),
      tone: 'danger',
      icon: 'trash',
    };
    if (await confirm(question)) dispatch(messageUnqueued(message.clientId));
  }

  return (
    <>
      <FieldError error={t('chat.refused', { reason: message.refusal })} />
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button small variant="tinted" tone="danger" label={t('common.delete')} onPress={discard} />
        <Button
          small
          variant="tinted"
          label={t('chat.resend')}
          onPress={() => dispatch(queueMessage(message))}
        />
      </View>
    </>
  );
}

export function PendingBadge() {
  const { t } = useTranslation();
  return <Badge icon="time-outline" label={t('chat.pending')} />;
}

function Pending({ message }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <Button
        small
        variant="plain"
        label={t('chat.cancel')}
        onPress={() => dispatch(cancelMessage(message.clientId))}
      />
      <View>
        <PendingBadge />
      </View>
    </View>
  );
}

/** A message in the outbox: waiting, or refused for good. */
export function UnsentMessage({ message }) {
  return (
    <View role="article" className="items-end gap-1">
      <Bubble kind="unsent" text={message.text} />
      {message.refusal ? <Refusal message={message} /> : <Pending message={message} />}
    </View>
  );
}
