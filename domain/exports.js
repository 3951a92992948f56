import { z } from 'zod';
import { dateRange, flag, id, idList } from './fields.js';
import { groupIdList } from './groups.js';
import { LIMITS } from './limits.js';
import { answerFilters, respondentFilters } from './resultInputs.js';
import { widthOf } from './text.js';

export const EXPORT_FORMATS = ['csv', 'xlsx'];
export const MOST_POSTS_IN_ARCHIVE = 500;

const TABLES = ['answers', 'everyone', 'unanswered', 'summary', 'reads'];

/** What a list of respondents can add to its usual columns. The last two tell of an answer. */
export const PERSON_COLUMNS = ['reading', 'classNumber', 'household'];
const OPTIONAL_COLUMNS = [...PERSON_COLUMNS, 'savedBy', 'turn'];

export const holdsAnswers = (table) => table === 'answers' || table === 'everyone';

/** The tables that a post offers; the first is its usual one. */
export function tablesOf({ type, anonymous }) {
  if (type === 'announcement') return ['reads'];
  return anonymous ? ['answers', 'summary'] : TABLES;
}

/** Words a key of `exports`. A recruitment has its own words for some, as people apply rather than answer. */
export const wordingFor = (t, post) => (key, values) =>
  t(`exports.${key}`, { context: post?.type, ...values });

const commaSeparated = (list) =>
  z
    .string()
    .transform((items) => items.split(',').filter(Boolean))
    .pipe(list)
    .optional();

/** The filters are those of the lists on screen. */
export const exportQuery = z.object({
  table: z.enum(TABLES).optional(),
  groupIds: commaSeparated(groupIdList),
  ...respondentFilters,
  ...answerFilters,
  order: z.enum(['answers', 'roster']).optional(),
  columns: commaSeparated(z.array(z.enum(OPTIONAL_COLUMNS))),
  extraColumnIds: commaSeparated(idList(LIMITS.extraColumns)),
  optionColumns: flag.optional(),
  sheetPerGroup: flag.optional(),
});

/** With a `transferId`, the caller's sockets hear `export:progress` while the zip is made. */
export const archiveQuery = dateRange.safeExtend({
  format: z.enum(EXPORT_FORMATS).default('csv'),
  transferId: id.optional(),
});

/** How many Latin letters each column needs. */
export const columnWidths = (rows) =>
  rows[0].map((_, column) => Math.max(...rows.map((row) => widthOf(row[column]))));
