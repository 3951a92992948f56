import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useAwaitingPosts } from '../../store/feed';
import { usePinnedPosts, useScheduledPosts } from '../../store/posts';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { useIsWide } from '../ui/useIsWide';
import { UnreadMark } from './PostHead';
import { inLanguageOf } from './postLook';

// The rows above the feed, which lead to posts that may lie far down it.

const MOST_AWAITING_ROWS = 3;

const Chevron = ({ tone }) => <Icon name="chevron-forward" size={16} colour={`${tone}-ink`} />;

function Shortcut({ icon, tone, label, post, onPress, className = '', children }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={onPress ?? (() => navigation.navigate('Post', { postId: post.id }))}
      className={`min-h-target flex-row items-center gap-2 rounded-2xl px-3 py-1 active:opacity-70 bg-${tone}-tint ${className}`}
    >
      <Icon name={icon} size={18} colour={`${tone}-ink`} />
      <Text
        variant="label"
        colour={`${tone}-ink`}
        numberOfLines={2}
        className="shrink grow"
        {...(post && inLanguageOf(post))}
      >
        {label ?? post.title}
      </Text>
      {children || <Chevron tone={tone} />}
    </Pressable>
  );
}

/** The posts that wait for the reader's answer. `onShowAll` narrows the feed to them. */
export function AwaitingPosts({ onShowAll }) {
  const { t } = useTranslation();
  const posts = useAwaitingPosts(useCommunity().communityId);
  const shown = posts.length > MOST_AWAITING_ROWS ? posts.slice(0, MOST_AWAITING_ROWS - 1) : posts;
  if (posts.length === 0) return null;
  return (
    <View role="group" aria-label={t('posts.awaiting.title')} className="gap-1.5">
      {shown.map((post) => {
        const tone = post.urgent || post.type === 'safety' ? 'danger' : 'attention';
        return (
          <Shortcut key={post.id} icon="create" tone={tone} post={post}>
            <Text variant="tag" colour={`${tone}-ink`}>
              {t('posts.awaiting.mark')}
            </Text>
            <Chevron tone={tone} />
          </Shortcut>
        );
      })}
      {shown.length < posts.length && (
        <Shortcut
          icon="list"
          tone="attention"
          label={t('posts.awaiting.more', { count: posts.length - shown.length })}
          onPress={onShowAll}
        />
      )}
    </View>
  );
}

export function PinStrip() {
  const { t } = useTranslation();
  const posts = usePinnedPosts(useCommunity().communityId);
  const wraps = useIsWide() || posts.length === 1;
  if (posts.length === 0) return null;
  const strip = (
    <View
      role="group"
      aria-label={t('posts.pinned')}
      className={`flex-row gap-2 ${wraps ? 'flex-wrap' : 'px-4'}`}
    >
      {posts.map((post) => (
        <Shortcut
          key={post.id}
          icon="bookmark"
          tone="amber"
          post={post}
          className={wraps ? 'max-w-full grow' : 'max-w-[240px]'}
        >
          {post.unread && <UnreadMark />}
        </Shortcut>
      ))}
    </View>
  );
  if (wraps) return strip;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4">
      {strip}
    </ScrollView>
  );
}

/** Leads those who post to the posts that wait to go out, when there are any. */
export function ScheduledRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dateTime } = useDates();
  const { posts } = useScheduledPosts(useCommunity().communityId);
  if (posts.length === 0) return null;
  const look = posts.some((post) => post.heldBecause)
    ? { icon: 'warning', tone: 'danger', detail: t('posts.schedule.someHeld') }
    : { icon: 'alarm', detail: t('posts.schedule.next', { when: dateTime(posts[0].scheduledFor) }) };
  return (
    <MenuRow
      {...look}
      label={t('posts.schedule.title')}
      onPress={() => navigation.navigate('ScheduledPosts')}
    />
  );
}
