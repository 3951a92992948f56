import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { useFetchRecipientsMutation, useReach } from '../../store/delivery';
import { printPage } from '../../utils/print';
import { Button } from '../ui/Button';
import { useDates } from '../ui/useDates';
import { unreadSheet } from './unreadSheet';

export function PrintUnreadButton({ post, groupId, withInvitees, ...props }) {
  const { t } = useTranslation();
  const { communityId, community } = useCommunity();
  const { dateTime } = useDates();
  const [fetchRecipients] = useFetchRecipientsMutation();
  const groups = useReach(post).data?.groups ?? [];
  const isOffline = useIsOffline();

  const list = (show) => fetchRecipients({ communityId, postId: post.id, groupId, show }).unwrap();

  async function print() {
    const people = (await Promise.all([list('unread'), withInvitees ? list('invited') : []])).flat();
    await printPage(
      unreadSheet({ post, communityName: community.name, groups, people, time: dateTime(new Date()) }),
    );
  }
  return <Button icon="print" label={t('followUp.print')} disabled={isOffline} onPress={print} {...props} />;
}
