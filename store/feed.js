import { useSelector } from 'react-redux';
import { distinct } from '../domain/distinct';
import { searchKeyOf, searchWords } from '../domain/posts';
import { todayIn } from '../domain/time';
import { itemsOf } from './api';
import { useIsOffline } from './connection';
import { selectPost } from './heldPosts';
import { useFeedInfiniteQuery, useMarkedPostsQuery, usePinnedPosts, usePosts } from './posts';

// What Home shows, put together from the lists of ids and the held posts.

const isUpcoming = (post, timeZone) => post.event?.date >= todayIn(timeZone);

const matches = (post, { type, unread, unanswered, upcoming, search }, timeZone) =>
  (!type || type === post.type) &&
  (!unread || post.unread) &&
  (!unanswered || post.unanswered) &&
  (!upcoming || isUpcoming(post, timeZone)) &&
  searchWords(search).every((word) => searchKeyOf(post).includes(word));

const newestFirst = (one, other) => Date.parse(other.publishedAt) - Date.parse(one.publishedAt);

/** Gives `{query, posts, isFromSaved}`. Out of the server's reach, `filters` narrow the posts that the device has. */
export function useFeed({ id: communityId, timeZone }, filters) {
  const whole = useFeedInfiniteQuery({ communityId });
  const asked = useFeedInfiniteQuery({ communityId, ...filters });
  const pinned = usePinnedPosts(communityId);
  const isCutOff = useIsOffline() || asked.error?.status === 0;
  const isFromSaved = isCutOff && Object.keys(filters).length > 0 && whole.currentData !== undefined;
  const listed = usePosts(
    distinct([...itemsOf(asked.currentData), ...(isFromSaved ? itemsOf(whole.currentData) : [])]),
  );
  if (!isFromSaved) return { query: asked, posts: listed, isFromSaved };
  const posts = distinct([...listed, ...pinned]).filter((post) => matches(post, filters, timeZone));
  return {
    query: { ...whole, hasNextPage: false, refetch: asked.refetch },
    posts: posts.sort(newestFirst),
    isFromSaved,
  };
}

export function useHasNoPosts(communityId) {
  const { currentData, hasNextPage } = useFeedInfiniteQuery({ communityId });
  const holdsNone = useSelector((state) => !itemsOf(currentData).some((id) => selectPost(state, id)));
  return currentData !== undefined && !hasNextPage && holdsNone;
}

/** The feed's posts, then the older ones that the server finds with this `mark`. */
function useFeedAndMarked(communityId, mark) {
  const { currentData } = useFeedInfiniteQuery({ communityId }, { refetchOnMountOrArgChange: false });
  const older = useMarkedPostsQuery({ communityId, mark }, { skip: !currentData?.pages[0].nextCursor });
  return usePosts(distinct([...itemsOf(currentData), ...(older.currentData?.items ?? [])]));
}

export const useHasUpcomingEvents = ({ id, timeZone }) =>
  useFeedAndMarked(id, 'upcoming').some((post) => isUpcoming(post, timeZone));

const isPressing = (post) => post.urgent || post.type === 'safety';
const dueAt = ({ deadline }) => (deadline ? Date.parse(deadline) : Number.MAX_SAFE_INTEGER);

/**
 * The unanswered posts, the most pressing first. The feed's first card is in sight already,
 * unless rows for others push it down.
 */
export function useAwaitingPosts(communityId) {
  const posts = useFeedAndMarked(communityId, 'unanswered');
  const awaiting = posts.filter((post) => post.unanswered);
  if (awaiting.length === 1 && awaiting[0] === posts[0]) return [];
  return awaiting.sort((one, other) => isPressing(other) - isPressing(one) || dueAt(one) - dueAt(other));
}
