import { isOut, isTargeted } from './audience.js';

/** For a post addressed to the member. A newcomer is asked to read the last month's posts, not the archive. */
export const awaitsReading = (post, member) => `(
  ${post}.published_at > ${member}.joined_at - interval '30 days' AND (
    SELECT true FROM post_reads seen WHERE seen.post_id = ${post}.id AND seen.membership_id = ${member}.id
  ) IS NULL)`;

/** SQL for how many posts a row of `memberships` has not read. It stops at 100, which shows as "99+". */
export const unreadCount = (member) => `(SELECT count(*) FROM (
  SELECT FROM posts unseen
  WHERE ${isOut('unseen')} AND ${isTargeted('unseen', member)} AND ${awaitsReading('unseen', member)}
  LIMIT 100) unread_posts)`;
