import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { inLanguageOf, stripTone, TYPE_LOOKS } from './postLook';

export function UnreadMark() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full bg-accent" />
      <Text variant="label" colour="accent-ink">
        {t('posts.unread')}
      </Text>
    </View>
  );
}

function Badges({ post, children }) {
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
      {children}
    </View>
  );
}

function Byline({ name, time, tone }) {
  const [initial] = name;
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
        <Text variant="label">{name}</Text>
        {time && <Text variant="caption">{time}</Text>}
      </View>
    </View>
  );
}

/** A post's author, badges and title. `brief` is for its card. */
export function PostHead({ post, brief }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const name = post.authorName || t('common.formerMember');
  const time = post.publishedAt && dateTime(post.publishedAt);
  const title = (
    <Text role="heading" aria-level={2} variant={brief ? 'heading' : 'title'} {...inLanguageOf(post)}>
      {post.title}
    </Text>
  );
  if (brief)
    return (
      <View className="gap-1">
        <Badges post={post}>
          {post.unread && (
            <View className="ml-auto pr-1">
              <UnreadMark />
            </View>
          )}
        </Badges>
        {title}
        <Text variant="caption">
          {[name, time, post.editedAt && t('posts.edited')].filter(Boolean).join(' · ')}
        </Text>
      </View>
    );
  return (
    <View className="gap-2">
      <Byline name={name} time={time} tone={stripTone(post)} />
      <Badges post={post} />
      {title}
      {post.editedAt && (
        <Text variant="caption">{t('posts.editedAt', { when: dateTime(post.editedAt) })}</Text>
      )}
    </View>
  );
}
