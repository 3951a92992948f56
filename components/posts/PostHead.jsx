import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { TYPE_LOOKS } from './postLook';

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
      {post.unread && (
        <View className="ml-auto flex-row items-center gap-1.5">
          <View className="h-2.5 w-2.5 rounded-full bg-accent" />
          <Text variant="tag" colour="accent-ink">
            {t('posts.unread')}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A post's badges, title and byline. */
export function PostHead({ post, brief }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const byline = [
    post.authorName || t('common.formerMember'),
    post.publishedAt && dateTime(post.publishedAt),
    brief && post.editedAt && t('posts.edited'),
  ];
  return (
    <View className="gap-3">
      <Badges post={post} />
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant={brief ? 'heading' : 'title'}>
          {post.title}
        </Text>
        <Text variant="caption">{byline.filter(Boolean).join(' · ')}</Text>
        {!brief && post.editedAt && (
          <Text variant="caption">{t('posts.editedAt', { when: dateTime(post.editedAt) })}</Text>
        )}
      </View>
    </View>
  );
}
