import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { isPhoto } from './PostPhoto';
import { useAudienceName } from './useAudienceName';

const GROUPS_NAMED_IN_BRIEF = 3;

function Fact({ icon, text, pressing }) {
  const colour = pressing ? 'attention-ink' : 'neutral-ink';
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} colour={colour} />
      <Text variant={pressing ? 'label' : 'caption'} colour={colour} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** Whom a post is for, and its times. */
export function PostFacts({ post, brief }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const audience = useAudienceName(post, brief ? GROUPS_NAMED_IN_BRIEF : undefined);
  const [pdf, ...others] = post.attachments.filter((file) => !isPhoto(file));
  return (
    <View className="gap-1">
      <Fact icon="people-outline" text={t('posts.to', { audience })} />
      {post.scheduledFor && (
        <Fact icon="alarm-outline" text={t('posts.goesOut', { when: dateTime(post.scheduledFor) })} />
      )}
      {post.deadline && (
        <Fact
          icon="time-outline"
          pressing={post.unanswered}
          text={t('posts.deadline', { when: dateTime(post.deadline) })}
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
