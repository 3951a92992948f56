import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { stripTone, TYPE_LOOKS } from './postLook';
import { UnreadMark } from './UnreadMark';

function Badges({ post }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {post.urgent && <Badge filled tone="danger" icon="warning" label={t('posts.urgent')} />}
      <Badge {...TYPE_LOOKS[post.type]} label={t(`postTypes.${post.type}`)} />
      {post.anonymous && <Badge icon="eye-off" label={t('posts.anonymous')} />}
      {post.unanswered && <Badge filled tone="attention" label={t('posts.unanswered')} />}
      {post.status === 'closed' && <Badge icon="lock-closed" label={t('posts.closed')} />}
      {post.scheduledFor && (
        <Badge
          icon="alarm"
          tone={post.heldBecause ? 'danger' : 'neutral'}
          label={t(post.heldBecause ? 'posts.held.badge' : 'posts.scheduled')}
        />
      )}
    </View>
  );
}

function Byline({ post, brief }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const name = post.authorName || t('common.formerMember');
  const [initial] = name;
  const tone = stripTone(post);
  const times = [post.publishedAt && dateTime(post.publishedAt), brief && post.editedAt && t('posts.edited')];
  return (
    <View className="flex-row items-center gap-3">
      <View
        aria-hidden
        className={`min-h-10 min-w-10 items-center justify-center rounded-full px-2 bg-${tone}-fill`}
      >
        <Text variant="strong" colour="inverse">
          {initial}
        </Text>
      </View>
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text variant="label" className="flex-1">
            {name}
          </Text>
          {brief && post.unread && <UnreadMark />}
        </View>
        {post.publishedAt && <Text variant="caption">{times.filter(Boolean).join(' · ')}</Text>}
      </View>
    </View>
  );
}

/** A post's author, badges and title. */
export function PostHead({ post, brief }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  return (
    <View className="gap-3">
      <Byline post={post} brief={brief} />
      <View className="gap-2">
        <Badges post={post} />
        <Text role="heading" aria-level={2} variant={brief ? 'heading' : 'title'}>
          {post.title}
        </Text>
        {!brief && post.editedAt && (
          <Text variant="caption">{t('posts.editedAt', { when: dateTime(post.editedAt) })}</Text>
        )}
      </View>
    </View>
  );
}
