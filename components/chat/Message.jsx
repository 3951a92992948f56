import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { Attachment } from '../files/Attachment';
import { LinkedText } from '../ui/LinkedText';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { DeleteMessageButton } from './DeleteMessageButton';

const BUBBLES = {
  theirs: { className: 'rounded-tl-md bg-neutral-tint', colour: 'ink' },
  mine: { className: 'rounded-br-md bg-purple-fill', colour: 'inverse', linkColour: 'inverse' },
  unsent: { className: 'rounded-br-md bg-purple-tint', colour: 'ink' },
};

export function Bubble({ kind, text }) {
  const { className, ...colours } = BUBBLES[kind];
  return (
    <View className={`max-w-[85%] rounded-[20px] px-4 py-2.5 ${className}`}>
      <LinkedText selectable text={text} {...colours} className="web:[word-break:normal]" />
    </View>
  );
}

export function Message({ message }) {
  const { id, roomId, text, attachment, hasAttachment, deleted, senderName, createdAt, readCount } = message;
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const { profile, can } = useCommunity();
  const isMine = message.senderMembershipId === profile.id;
  return (
    <View role="article" className={`gap-1 ${isMine ? 'items-end' : 'items-start'}`}>
      {!isMine && (
        <Text variant="label" colour="neutral-ink" className="px-1">
          {senderName || t('common.formerMember')}
        </Text>
      )}
      {text.trim() !== '' && <Bubble kind={isMine ? 'mine' : 'theirs'} text={text} />}
      {attachment && (
        <View className="w-[300px] max-w-[85%]">
          <Attachment url={`/rooms/${roomId}/messages/${id}/attachment`} file={attachment} />
        </View>
      )}
      {(deleted || (hasAttachment && !attachment)) && (
        <Text variant="caption" className="rounded-2xl border border-line px-4 py-2">
          {t(deleted ? 'chat.deleted' : 'chat.attachmentDeleted')}
        </Text>
      )}
      <View className={`max-w-full items-center ${isMine ? 'flex-row-reverse' : 'flex-row'}`}>
        <Text variant="caption" className="shrink px-1">
          {dateTime(createdAt)}
          {readCount > 0 && !deleted && ` · ${t('chat.readBy', { people: readCount })}`}
        </Text>
        {!deleted && (isMine || can.moderateChat) && (
          <DeleteMessageButton message={message} isMine={isMine} />
        )}
      </View>
    </View>
  );
}
