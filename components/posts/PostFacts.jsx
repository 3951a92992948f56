import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wordEvent } from '../../domain/dates';
import { showsDeadline } from '../../domain/postLook';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { isPhoto } from './PostAttachments';
import { useAudienceName } from './useAudienceName';

const GROUPS_NAMED_IN_BRIEF = 3;

function Fact({ icon, text, tone }) {
  const colour = `${tone ?? 'neutral'}-ink`;
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={16} colour={colour} />
      <Text variant={tone ? 'label' : 'caption'} colour={colour} className="shrink">
        {text}
      </Text>
    </View>
  );
}

/** When and where a post's event is, or null. */
export function useEventWording({ event }) {
  const { t } = useTranslation();
  const dates = useDates();
  return event ? wordEvent(t, dates, event) : null;
}

/** Whom a post is for, and its times. */
export function PostFacts({ post, brief }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const audience = useAudienceName(post, brief ? GROUPS_NAMED_IN_BRIEF : undefined);
  const event = useEventWording(post);
  const [pdf, ...others] = post.attachments.filter((file) => !isPhoto(file));
  return (
    <View className={brief ? 'flex-row flex-wrap gap-x-3 gap-y-1' : 'gap-1'}>
      {event && <Fact icon="calendar" tone="accent" text={event} />}
      <Fact icon="people-outline" text={t('posts.to', { audience })} />
      {post.scheduledFor && !post.heldBecause && (
        <Fact icon="alarm-outline" text={t('posts.goesOut', { when: dateTime(post.scheduledFor) })} />
      )}
      {showsDeadline(post) && (
        <Fact
          icon="time-outline"
          tone={post.unanswered ? 'attention' : undefined}
          text={t('posts.deadline', { when: dateTime(post.deadline) })}
        />
      )}
      {brief && post.countsShown && <Fact icon="bar-chart" tone="accent" text={t('posts.countsShown')} />}
      {!brief && post.readMarkedBy && (
        <Fact
          icon="checkmark-done"
          text={t('posts.readMarkedBy', { name: post.readMarkedBy.name || t('common.formerMember') })}
        />
      )}
      {brief && pdf && (
        <Fact
          icon="attach"
          text={others.length > 0 ? t('posts.andMore', { names: pdf.name, count: others.length }) : pdf.name}
        />
      )}
    </View>
  );
}
