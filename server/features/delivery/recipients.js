import { ACTIVE_MEMBERSHIPS } from '../../platform/access.js';
import { isOut, isTargeted } from '../posts/audience.js';
import { isOpen } from '../posts/read.js';

/** Joins each published post `p` to the members `m` it is addressed to now, their community `c` and settings `s`. */
export const RECIPIENTS = `(posts p JOIN ${ACTIVE_MEMBERSHIPS} ON ${isOut('p')} AND ${isTargeted('p', 'm')}
  LEFT JOIN notification_settings s ON s.membership_id = m.id)`;

const hasNoRowIn = (table) =>
  `(SELECT true FROM ${table} WHERE post_id = p.id AND membership_id = m.id) IS NULL`;

/** Whether `m` still needs to hear about `p` on this occasion, which is given as SQL. */
export const isDue = (occasion) => `CASE ${occasion}
  WHEN 'unread' THEN ${hasNoRowIn('post_reads')}
  WHEN 'unanswered' THEN ${isOpen('p')} AND ${hasNoRowIn('responses')}
  ELSE true END`;
