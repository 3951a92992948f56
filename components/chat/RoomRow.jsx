import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { MenuRow } from '../ui/MenuRow';
import { PendingBadge } from './UnsentMessage';

export const roomTitle = (room, t) => (room.groupId ? room.name : t('chat.everyone'));

function RoomBadge({ room: { archived, unread }, hasPending }) {
  const { t } = useTranslation();
  if (archived) return <Badge label={t('chat.readOnly')} />;
  if (hasPending) return <PendingBadge />;
  return unread ? <Badge filled tone="purple" label={t('chat.unread')} /> : null;
}

export function RoomRow({ room, hasPending, onPress }) {
  const { t } = useTranslation();
  const { groupId, archived, lastMessage } = room;
  const preview =
    lastMessage &&
    t('chat.preview', {
      name: lastMessage.senderName || t('common.formerMember'),
      text:
        lastMessage.text.replace(/\s+/g, ' ').trim() ||
        t(lastMessage.deleted ? 'chat.deleted' : 'chat.attachment'),
    });
  return (
    <MenuRow
      icon={groupId ? 'people' : 'chatbubbles'}
      tone={archived ? 'neutral' : 'purple'}
      label={roomTitle(room, t)}
      detail={preview ?? t('chat.empty')}
      detailLines={1}
      onPress={onPress}
    >
      <RoomBadge room={room} hasPending={hasPending} />
    </MenuRow>
  );
}
