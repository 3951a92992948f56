import { useTranslation } from 'react-i18next';
import { canRemind } from '../../domain/delivery';
import { useIsOffline } from '../../store/connection';
import { useRemindMutation } from '../../store/delivery';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';

/** `who` is `unread` or `unanswered`. It renders nothing where the post takes no such reminder. */
export function RemindButton({ post, who, disabled, ...props }) {
  const { t } = useTranslation();
  const [sendReminder] = useRemindMutation();
  const isOffline = useIsOffline();
  if (!canRemind(post, who)) return null;

  async function remind() {
    const { count } = await sendReminder({ communityId: post.communityId, postId: post.id, who }).unwrap();
    if (count === null) showSuccess(t('remind.sentUnnamed'));
    else showSuccess(count === 0 ? t('remind.nobody') : t('remind.sent', { count }));
  }
  return (
    <Button
      variant="tinted"
      icon="notifications"
      label={t(`remind.${who}`)}
      disabled={disabled || isOffline}
      onPress={remind}
      {...props}
    />
  );
}
