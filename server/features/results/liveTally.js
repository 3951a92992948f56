import { isDeepStrictEqual } from 'node:util';
import { postPowers } from '../../../domain/policy.js';
import { tallyOf } from '../../../domain/tally.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { audienceRooms } from '../posts/audience.js';
import { cutTo, readCountedPost } from './countedPost.js';
import { countRespondents, countUnlisted } from './tally.js';

const watchLists = new WeakMap();

/** The posts whose tallies this server is yet to send or to confirm, each with what it last sent to whom. */
function watchListOf(realtime) {
  if (!watchLists.has(realtime)) watchLists.set(realtime, new Map());
  return watchLists.get(realtime);
}

function watch(realtime, postIds, news) {
  const watchList = watchListOf(realtime);
  for (const postId of postIds) {
    if (!watchList.has(postId)) watchList.set(postId, { changes: 0 });
    Object.assign(watchList.get(postId), news).changes++;
  }
}

export const answersChanged = (realtime, postIds) => watch(realtime, postIds, { tellsMembers: true });
export const audienceChanged = (realtime, postIds) => watch(realtime, postIds);

// Leaders of the same groups share a tally.
const LEADERS_BY_SCOPE = `
  SELECT scope, array_agg(membership_id ORDER BY membership_id) AS membership_ids FROM (
    SELECT membership_id, array_agg(group_id ORDER BY group_id) AS scope FROM group_leaders
    WHERE community_id = $1 GROUP BY membership_id) leader
  WHERE (SELECT role FROM memberships WHERE id = membership_id) <> 'admin'
  GROUP BY scope`;

async function leadersFollowing(tx, post) {
  if (!post.leadersHelp || !post.publishedAt) return [];
  const leaders = await tx.rows(LEADERS_BY_SCOPE, [post.communityId]);
  return leaders.filter(({ scope }) => postPowers({ isAdmin: false, leadsGroupIds: scope }, post).followUp);
}

/** Who hears what of a post now, by a key for each set of listeners. One count serves them all. */
async function updatesOf(tx, postId, tellsMembers) {
  const post = await readCountedPost(tx, postId);
  if (!post) return new Map();
  const { communityId } = post;
  const leaders = await leadersFollowing(tx, post);
  const scopes = leaders.map(({ scope }) => scope);
  const { total, parts } = await countRespondents(tx, post, scopes);
  const tally = tallyOf(post, total, await countUnlisted(tx, post));
  const update = (targets, figures, except) => ({
    targets,
    except,
    event: 'tally:update',
    payload: { communityId, postId, ...figures },
  });

  const admins = [rooms.admins(communityId)];
  const updates = new Map([['admins', update(admins, tally)]]);
  leaders.forEach(({ scope, membershipIds }, place) => {
    const share = tallyOf(cutTo(post, scope), parts[place], 0);
    updates.set(scope.join(), update(membershipIds.map(rooms.member), share));
  });
  if (tellsMembers && post.type === 'recruitment') {
    const { responders, taken } = tally;
    updates.set('audience', update(audienceRooms(post), { responders, ...(taken && { taken }) }, admins));
  }
  return updates;
}

/**
 * A burst of answers costs one count a round. A post is watched until a recount matches what was sent,
 * so a figure that another process overtook on its way is never the last word.
 */
async function sendTallies({ db, realtime }) {
  const watchList = watchListOf(realtime);
  for (const [postId, watched] of [...watchList]) {
    const counted = watched.changes;
    const updates = await db.atOneMoment((tx) => updatesOf(tx, postId, watched.tellsMembers));
    // Two changes may have undone each other, and a screen may have fetched the figure between them.
    const due = [...updates].filter(
      ([key, update]) => watched.changes > 1 || !isDeepStrictEqual(update, watched.sent?.get(key)),
    );
    realtime.emitEach(due.map(([, update]) => update));
    watched.sent = updates;
    watched.changes -= counted;
    if (due.length === 0 && watched.changes === 0) watchList.delete(postId);
  }
}

export const tallyTask = { everyMs: 150, run: sendTallies };
