import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useFeed } from '../../store/feed';
import { Button } from '../ui/Button';
import { PagedList } from '../ui/List';
import { Text } from '../ui/Text';
import { PostCard } from './PostCard';

const NEAR_TOP = 24;

const latestOf = (posts) =>
  posts
    .map(({ publishedAt }) => publishedAt)
    .sort()
    .at(-1) ?? null;

const renderPost = (post) => <PostCard post={post} />;

/** Posts that arrive while the reader is further down wait behind a button, so that nothing moves. */
export function Feed({ filters, header, empty }) {
  const { t } = useTranslation();
  const list = useRef(null);
  const { query, posts, isFromSaved } = useFeed(useCommunity().community, filters);
  const [shownUntil, setShownUntil] = useState(null);
  const isWaiting = (post) => shownUntil !== null && post.publishedAt > shownUntil;
  const waiting = posts.filter(isWaiting);

  const filterKey = JSON.stringify(filters);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function follow({ nativeEvent }) {
    const isAtTop = nativeEvent.contentOffset.y < NEAR_TOP;
    setShownUntil((until) => (isAtTop ? null : (until ?? latestOf(posts))));
  }

  function showWaiting() {
    list.current.scrollToOffset({ offset: 0, animated: false });
    setShownUntil(null);
  }

  return (
    <>
      <PagedList
        ref={list}
        query={query}
        items={posts.filter((post) => !isWaiting(post))}
        renderItem={renderPost}
        estimatedItemSize={220}
        header={
          <>
            {header}
            {isFromSaved && <Text variant="caption">{t('posts.filter.savedOnly')}</Text>}
          </>
        }
        empty={empty}
        onScroll={follow}
        // An older post can still come or go above the reader, through a change of groups or a retraction.
        maintainVisibleContentPosition={{ data: shownUntil !== null }}
      />
      <View aria-live="polite" pointerEvents="box-none" className="absolute inset-x-0 top-1 items-center">
        {waiting.length > 0 && (
          <Button
            small
            icon="arrow-up"
            className="shadow-lg"
            tone={waiting.some((post) => post.urgent) ? 'danger' : 'accent'}
            label={t('posts.arrived', { count: waiting.length })}
            onPress={showWaiting}
          />
        )}
      </View>
    </>
  );
}
