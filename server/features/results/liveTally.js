import { isDeepStrictEqual } from 'node:util';
import { rooms } from '../../platform/realtime/rooms.js';
import { audienceRooms } from '../posts/audience.js';
import { countAnswers } from './tally.js';

const watchLists = new WeakMap();

/** The posts whose tally this server is yet to send or to confirm, each with what it last sent. */
function watchListOf(realtime) {
  if (!watchLists.has(realtime)) watchLists.set(realtime, new Map());
  return watchLists.get(realtime);
}

function watch(realtime, postIds, news) {
  const watchList = watchListOf(realtime);
  for (const postId of postIds) watchList.set(postId, { ...watchList.get(postId), ...news });
}

export const answersChanged = (realtime, postIds) => watch(realtime, postIds, { tellsMembers: true });
export const audienceChanged = (realtime, postIds) => watch(realtime, postIds);

function send(realtime, postId, { post, tally }, tellsMembers) {
  const { communityId } = post;
  const admins = [rooms.admins(communityId)];
  realtime.emit(admins, 'tally:update', { communityId, postId, ...tally });
  if (tellsMembers && post.type === 'recruitment') {
    const payload = { communityId, postId, responders: tally.responders };
    realtime.emit(audienceRooms(post), 'tally:update', payload, { except: admins });
  }
}

/**
 * A burst of answers costs one count a round. A post is watched until a recount matches what was sent,
 * so a figure that another process overtook on its way is never the last word.
 */
async function sendTallies({ db, realtime }) {
  const watchList = watchListOf(realtime);
  for (const postId of [...watchList.keys()]) {
    const watched = watchList.get(postId);
    const counted = await countAnswers(db, postId);
    const sent = [counted?.tally, watched.tellsMembers];
    if (counted && !isDeepStrictEqual(sent, watched.sent)) {
      send(realtime, postId, counted, watched.tellsMembers);
      watch(realtime, [postId], { sent });
    } else if (watchList.get(postId) === watched) {
      // A change during the count would have replaced the entry.
      watchList.delete(postId);
    }
  }
}

export const tallyTask = { everyMs: 150, run: sendTallies };
