import { isOut, isTargeted } from './audience.js';

/** For a post addressed to the member. A newcomer is asked to read the last month's posts, not the archive. */
export const awaitsReading = (post, member) => `(
  ${post}.published_at > ${member}.joined_at - interval '30 days' AND (
    SELECT true FROM post_reads seen WHERE seen.post_id = ${post}.id AND seen.membership_id = ${member}.id
  ) IS NULL)`;

/**
 * SQL for how many of the latest thousand posts to a row of `memberships` it has not read.
 * It stops at 100, which shows as "99+".
 */
export const unreadCount = (member) => `(SELECT count(*) FROM (
  SELECT FROM (
    SELECT id, published_at FROM posts sent WHERE ${isOut('sent')} AND ${isTargeted('sent', member)}
    ORDER BY feed_position DESC LIMIT 1000
  ) latest WHERE ${awaitsReading('latest', member)} LIMIT 100) unread_posts)`;
