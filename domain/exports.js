import { z } from 'zod';
import { dateRange, flag, id } from './fields.js';
import { groupIdList } from './groups.js';
import { widthOf } from './text.js';

export const EXPORT_FORMATS = ['csv', 'xlsx'];
export const MOST_POSTS_IN_ARCHIVE = 500;

const TABLES = ['answers', 'everyone', 'unanswered', 'summary', 'reads'];

/** The tables that a post offers; the first is its usual one. */
export function tablesOf({ type, anonymous }) {
  if (type === 'announcement') return ['reads'];
  return anonymous ? ['answers', 'summary'] : TABLES;
}

/** Words a key of `exports`. A recruitment has its own words for some, as people apply rather than answer. */
export const wordingFor = (t, post) => (key, values) =>
  t(`exports.${key}`, { context: post?.type, ...values });

export const exportQuery = z.object({
  table: z.enum(TABLES).optional(),
  groupIds: z
    .string()
    .transform((ids) => ids.split(',').filter(Boolean))
    .pipe(groupIdList)
    .optional(),
  optionColumns: flag.optional(),
});

/** With a `transferId`, the caller's sockets hear `export:progress` while the zip is made. */
export const archiveQuery = dateRange.safeExtend({
  format: z.enum(EXPORT_FORMATS).default('csv'),
  transferId: id.optional(),
});

/** How many Latin letters each column needs. */
export const columnWidths = (rows) =>
  rows[0].map((_, column) => Math.max(...rows.map((row) => widthOf(row[column]))));
