import { z } from 'zod';
import { calendarDate, flag, id, idList, problem } from './fields.js';
import { LIMITS } from './limits.js';

export const EXPORT_FORMATS = ['csv', 'xlsx'];
export const MOST_POSTS_IN_ARCHIVE = 500;

const TABLES = ['answers', 'everyone', 'unanswered', 'summary', 'reads'];

/** The tables that a post offers; the first is its usual one. */
export function tablesOf({ type, anonymous }) {
  if (type === 'announcement') return ['reads'];
  return anonymous ? ['answers', 'summary'] : TABLES;
}

export const exportQuery = z.object({
  table: z.enum(TABLES).optional(),
  groupIds: z
    .string()
    .transform((ids) => ids.split(',').filter(Boolean))
    .pipe(idList(LIMITS.groupsPerCommunity))
    .optional(),
  optionColumns: flag.optional(),
});

/** With a `transferId`, the caller's sockets hear `export:progress` while the zip is made. */
export const archiveQuery = z
  .object({
    from: calendarDate,
    to: calendarDate,
    format: z.enum(EXPORT_FORMATS).default('csv'),
    transferId: id.optional(),
  })
  .refine(({ from, to }) => from <= to, problem('exports.period.backwards', {}, ['to']));

export const widthOf = (cell) => String(cell ?? '').replace(/[^ -~]/gu, '..').length;

/** How many Latin letters each column needs. A Japanese character is as wide as two. */
export const columnWidths = (rows) =>
  rows[0].map((_, column) => Math.max(...rows.map((row) => widthOf(row[column]))));
