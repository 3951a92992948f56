import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { RoomRow } from '../../components/chat/RoomRow';
import { UnsentMessage } from '../../components/chat/UnsentMessage';
import { Section } from '../../components/ui/Card';
import { PagedList } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useCommunity } from '../../context/CommunityContext';
import { useRoomsInfiniteQuery } from '../../store/chat';
import { selectOutbox } from '../../store/outbox';

export function Chat({ navigation }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const rooms = useRoomsInfiniteQuery({ communityId });
  const outbox = useSelector(selectOutbox);
  // Shown here too, since the room that refused them may no longer be listed.
  const refused = outbox.filter((message) => message.refusal && message.communityId === communityId);
  return (
    <Screen title={t('tabs.Chat')} scroll={false}>
      <PagedList
        query={rooms}
        header={
          refused.length > 0 && (
            <Section title={t('chat.unsent')}>
              {refused.map((message) => (
                <UnsentMessage key={message.clientId} message={message} />
              ))}
            </Section>
          )
        }
        renderItem={(room) => (
          <RoomRow
            room={room}
            hasPending={outbox.some(({ roomId, refusal }) => roomId === room.id && !refusal)}
            onPress={() => navigation.navigate('ChatRoom', { roomId: room.id })}
          />
        )}
      />
    </Screen>
  );
}
