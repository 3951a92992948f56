import { z } from 'zod';
import { flag, id } from './fields.js';
import { LIMITS } from './limits.js';

/**
 * What a roster's column can hold. A `class` joins the `grade` beside it to name one group, `number` is a child's
 * in the class, and `code` is what the directory's own file knows each person by.
 */
export const COLUMN_ROLES = [
  'name',
  'reading',
  'contact',
  'groups',
  'grade',
  'class',
  'child',
  'childReading',
  'number',
  'household',
  'status',
  'code',
  'ignore',
];

export const ROSTER_LIMITS = {
  sheets: 500,
  lastLine: 20_000,
  lastColumn: 100,
  usedColumns: 40,
  cellLength: 300,
  groupsPerRow: 30,
  householdNumber: 20,
  classNumber: 999,
};

const commaList = (entry, max) =>
  z
    .string()
    .max(LIMITS.jsonBytes)
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(entry).max(max));

const yesOrNo = z.union([z.boolean(), flag]);
const place = z.coerce.number().int().min(0);

/** The form fields that go with a roster's file. `text` stands in for the file. */
export const rosterInput = z.object({
  text: z.string().optional(),
  sheets: commaList(place, ROSTER_LIMITS.sheets).optional(),
  // The groups that titles name make one more column.
  columns: commaList(z.enum(COLUMN_ROLES), ROSTER_LIMITS.lastColumn + 1).optional(),
  keepColumns: commaList(place, ROSTER_LIMITS.lastColumn).optional(),
  fillDown: yesOrNo.default(false),
  includeInactive: yesOrNo.default(false),
  selfJoinGroups: commaList(z.string(), LIMITS.groupsPerCommunity).optional(),
  assignClasses: yesOrNo.default(true),
  addGroups: yesOrNo.default(true),
  inviteFormer: yesOrNo.default(false),
  // Each is the `value` of one of the choices that a preview's question offers.
  answers: commaList(z.string().max(100), LIMITS.membersPerCommunity).prefault(''),
  leaving: commaList(id, LIMITS.membersPerCommunity + LIMITS.childrenPerCommunity).prefault(''),
  householdsLeave: yesOrNo.default(false),
  previewKey: z.string().max(100).optional(),
});

export const directoryFileQuery = z.object({
  groupIds: commaList(id, LIMITS.groupsPerCommunity).prefault(''),
});
