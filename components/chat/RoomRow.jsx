import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { MenuRow } from '../ui/MenuRow';

const PREVIEW_LENGTH = 24;

function shortened(text) {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  return characters.slice(0, PREVIEW_LENGTH).join('') + (characters.length > PREVIEW_LENGTH ? '…' : '');
}

export const roomTitle = (room, t) => (room.groupId ? room.name : t('chat.everyone'));

export function RoomRow({ room, onPress }) {
  const { t } = useTranslation();
  const { groupId, archived, unread, lastMessage } = room;
  const preview =
    lastMessage &&
    t('chat.preview', {
      name: lastMessage.senderName || t('common.formerMember'),
      text: shortened(lastMessage.text) || t('chat.attachment'),
    });
  return (
    <MenuRow
      icon={groupId ? 'people' : 'chatbubbles'}
      tone={archived ? 'neutral' : 'purple'}
      label={roomTitle(room, t)}
      detail={preview ?? t('chat.empty')}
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
