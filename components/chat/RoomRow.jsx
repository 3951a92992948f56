import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { MenuRow } from '../ui/MenuRow';

export const roomTitle = (room, t) => (room.groupId ? room.name : t('chat.everyone'));

export function RoomRow({ room, onPress }) {
  const { t } = useTranslation();
  const { groupId, archived, unread, lastMessage } = room;
  const preview =
    lastMessage &&
    t('chat.preview', {
      name: lastMessage.senderName || t('common.formerMember'),
      text: lastMessage.text.replace(/\s+/g, ' ').trim() || t('chat.attachment'),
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
      {archived ? (
        <Badge label={t('chat.readOnly')} />
      ) : (
        unread && <Badge filled tone="purple" label={t('chat.unread')} />
      )}
    </MenuRow>
  );
}
