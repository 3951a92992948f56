import { useTranslation } from 'react-i18next';
import { MessageComposer } from '../../../components/chat/MessageComposer';
import { MessageList } from '../../../components/chat/MessageList';
import { roomTitle } from '../../../components/chat/RoomRow';
import { useLiveReadCounts, useReadMark } from '../../../components/chat/useReadMark';
import { Callout } from '../../../components/ui/Callout';
import { Screen } from '../../../components/ui/Screen';
import { useCommunity } from '../../../context/CommunityContext';
import { itemsOf } from '../../../store/api';
import { useMessagesInfiniteQuery, useRoomsInfiniteQuery } from '../../../store/chat';

export const ChatRoom = ({ route: { params } }) => <Room key={params.roomId} roomId={params.roomId} />;

function Room({ roomId }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const room = itemsOf(useRoomsInfiniteQuery({ communityId }).currentData).find(({ id }) => id === roomId);
  const history = useMessagesInfiniteQuery({ communityId, roomId });
  const isShutOut = history.error?.status === 404;
  useReadMark(roomId, history);
  useLiveReadCounts(roomId, history);

  const footer = room?.archived ? (
    <Callout tone="neutral" icon="archive" text={t('errors.room_archived')} />
  ) : (
    <MessageComposer roomId={roomId} />
  );
  return (
    <Screen
      title={room ? roomTitle(room, t) : t('tabs.Chat')}
      typedTitle={Boolean(room?.groupId)}
      scroll={false}
      footer={!isShutOut && footer}
    >
      <MessageList roomId={roomId} query={history} />
    </Screen>
  );
}
