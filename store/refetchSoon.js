import { api } from './api';

const FIRST_WAIT_MS = 700;
const LONGEST_WAIT_MS = 8000;

/**
 * Handles an event about a post by refetching its queries of this tag `type`. Hundreds of people answer an urgent
 * post within seconds while every leader watches, so events share a refetch, the wait doubles for as long as they
 * keep coming, and each device waits a little differently. The last event is always followed by a refetch.
 */
export function refetchSoon(type) {
  const bursts = new Map();

  function wait(dispatch, postId, ms) {
    setTimeout(
      () => {
        if (!bursts.get(postId).hasNews) return bursts.delete(postId);
        bursts.set(postId, { hasNews: false });
        dispatch(api.util.invalidateTags([{ type, id: postId }]));
        wait(dispatch, postId, Math.min(ms * 2, LONGEST_WAIT_MS));
      },
      ms * (0.75 + Math.random() / 2),
    );
  }

  return ({ postId }) =>
    (dispatch) => {
      if (!bursts.has(postId)) wait(dispatch, postId, FIRST_WAIT_MS);
      bursts.set(postId, { hasNews: true });
    };
}
