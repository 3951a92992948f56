import { rooms } from '../../platform/realtime/rooms.js';

// Who may see a post. The arguments name rows of `posts` and `memberships` in the caller's SQL.

export const isOut = (post) => `(${post}.published_at IS NOT NULL AND ${post}.retracted_at IS NULL)`;

const isActiveIn = (post, member) =>
  `${member}.community_id = ${post}.community_id AND ${member}.status = 'active'`;

// Without OFFSET 0 the planner may first collect every post that the member's groups have ever had.
const groupsOverlap = (post, member) => `EXISTS (
  SELECT FROM post_groups aimed WHERE aimed.post_id = ${post}.id AND aimed.group_id = ANY(ARRAY(
    SELECT joined.group_id FROM membership_groups joined WHERE joined.membership_id = ${member}.id))
  OFFSET 0)`;

/** The post is addressed to this member, who is therefore notified, may answer and is counted. */
export const isTargeted = (post, member) =>
  `(${isActiveIn(post, member)} AND (${post}.audience_all OR ${groupsOverlap(post, member)}))`;

/** The same overlap for a post whose groups are not saved yet. Each argument is SQL for a value. */
export const isInAudience = (membershipId, audienceAll, groupIds) =>
  `(${audienceAll} OR ${membershipId} IN (SELECT membership_id FROM membership_groups WHERE group_id = ANY(${groupIds})))`;

/** Administrators also see posts addressed to others, and scheduled ones. */
export const canSee = (post, member) => `(CASE WHEN ${member}.role = 'admin'
  THEN ${isActiveIn(post, member)} AND ${post}.retracted_at IS NULL
  ELSE ${isOut(post)} AND ${isTargeted(post, member)} END)`;

/** The socket rooms that hold a published post's audience. */
export const audienceRooms = ({ communityId, audienceAll, audienceGroupIds }) =>
  audienceAll ? [rooms.community(communityId)] : audienceGroupIds.map(rooms.group);

/** The rooms of everyone who can see the post. */
export const viewerRooms = (post) => [
  rooms.admins(post.communityId),
  ...(post.publishedAt ? audienceRooms(post) : []),
];
