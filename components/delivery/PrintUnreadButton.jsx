import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { useFetchAllUnreadMutation } from '../../store/delivery';
import { printPage } from '../../utils/print';
import { Button } from '../ui/Button';
import { useDates } from '../ui/useDates';
import { unreadSheet } from './unreadSheet';

export function PrintUnreadButton({ post, groupId, ...props }) {
  const { t } = useTranslation();
  const { communityId, community } = useCommunity();
  const { dateTime } = useDates();
  const [fetchAllUnread] = useFetchAllUnreadMutation();
  const isOffline = useIsOffline();

  async function print() {
    const people = await fetchAllUnread({ communityId, postId: post.id, groupId }).unwrap();
    await printPage(unreadSheet({ post, communityName: community.name, people, time: dateTime(new Date()) }));
  }
  return <Button icon="print" label={t('followUp.print')} disabled={isOffline} onPress={print} {...props} />;
}
