import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canRemind } from '../../domain/delivery';
import { useIsOffline } from '../../store/connection';
import { useRemindMutation } from '../../store/delivery';
import { showSuccess } from '../../utils/toast';
import { wordRespondents } from '../results/wording';
import { Button } from '../ui/Button';
import { useSendOnce } from '../ui/useSendOnce';
import { UnreachedSheet } from './UnreachedSheet';

function wordOutcome(t, post, { count, unreachable }) {
  if (count === null) return t('remind.sentUnnamed');
  const sentences = [
    count > 0 && t('remind.sent', { count }),
    unreachable > 0 && t('remind.unreachable', { respondents: wordRespondents(t, post, unreachable) }),
  ];
  return sentences.filter(Boolean).join(' ') || t('remind.nobody');
}

/** `who` is `unread` or `unanswered`. It renders nothing where the post takes no such reminder. */
export function RemindButton({ post, who, disabled, ...props }) {
  const { t } = useTranslation();
  const sendReminder = useSendOnce(useRemindMutation());
  const isOffline = useIsOffline();
  const [outcome, setOutcome] = useState(null);
  if (!canRemind(post, who)) return null;

  async function remind() {
    const reply = await sendReminder({ communityId: post.communityId, postId: post.id, who });
    const tell = reply.unreachable > 0 ? setOutcome : showSuccess;
    tell(wordOutcome(t, post, reply));
  }
  return (
    <>
      <Button
        variant="tinted"
        icon="notifications"
        label={t(`remind.${who}`)}
        disabled={disabled || isOffline}
        onPress={remind}
        {...props}
      />
      {outcome && <UnreachedSheet post={post} who={who} outcome={outcome} onClose={() => setOutcome(null)} />}
    </>
  );
}
