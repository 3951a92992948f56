import { differences, isQuestion, UNUSED_EXTRAS } from '../../../domain/posts.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { audienceRooms } from './audience.js';

// What open screens hear of a post. `post` comes from `readPost`, so it holds nothing about any viewer.

const forAudience = (post) => ({ ...post, audienceMemberIds: [] });

/** The rooms of those, administrators aside, who can see the post. */
async function memberRooms(tx, post) {
  if (post.publishedAt) return audienceRooms(post);
  if (!post.byLeader) return [];
  const viewerIds = await tx.column('SELECT membership_id FROM member_posts WHERE post_id = $1', [post.id]);
  return viewerIds.map(rooms.member);
}

// The words go last, as V8 decodes whatever comes before the first Japanese letter in one quick copy.
const asNew = ({ questions, options, authorName, title, body, ...post }, targeted) =>
  differences(UNUSED_EXTRAS, {
    ...post,
    targeted,
    unread: targeted,
    unanswered: targeted && isQuestion(post),
    myResponse: null,
    questions,
    options,
    authorName,
    title,
    body,
  });

const ADDRESSED_ADMINS = `
  SELECT id FROM memberships m WHERE community_id = $2 AND status = 'active' AND role = 'admin'
    AND (SELECT addressed FROM post_member_pairs WHERE post_id = $1 AND membership_id = m.id)`;

/** Administrators among a post's recipients, who alone of them may know who else was chosen. */
async function addressedAdminRooms(tx, post) {
  if (!post.toChosenPeople) return [];
  const adminIds = await tx.column(ADDRESSED_ADMINS, [post.id, post.communityId]);
  return adminIds.map(rooms.member);
}

export async function emitNew({ realtime }, tx, post) {
  const [audience, addressedAdmins] = [audienceRooms(post), await addressedAdminRooms(tx, post)];
  const news = asNew(forAudience(post), true);
  tx.afterCommit(() => {
    realtime.emit(audience, 'post:new', news, { except: addressedAdmins });
    realtime.emit(addressedAdmins, 'post:new', asNew(post, true));
    if (!post.audienceAll)
      realtime.emit([rooms.admins(post.communityId)], 'post:new', asNew(post, false), { except: audience });
  });
}

export async function emitUpdate({ realtime }, tx, post) {
  const [admins, members] = [[rooms.admins(post.communityId)], await memberRooms(tx, post)];
  tx.afterCommit(() => {
    realtime.emit(admins, 'post:update', post);
    realtime.emit(members, 'post:update', forAudience(post), { except: admins });
  });
}

/** Call while the post can still be seen. */
export async function emitRetract({ realtime }, tx, post) {
  const viewers = [rooms.admins(post.communityId), ...(await memberRooms(tx, post))];
  tx.afterCommit(() =>
    realtime.emit(viewers, 'post:retract', { communityId: post.communityId, postId: post.id }),
  );
}
