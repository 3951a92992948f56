import { z } from 'zod';
import { flag } from './fields.js';
import { LIMITS } from './limits.js';

/** What a roster's column can hold. A `class` joins the `grade` beside it to name one group. */
export const COLUMN_ROLES = ['name', 'contact', 'groups', 'grade', 'class', 'ignore'];

export const ROSTER_LIMITS = {
  sheets: 500,
  lastLine: 20_000,
  lastColumn: 100,
  usedColumns: 20,
  cellLength: 300,
  groupsPerRow: 30,
};

const commaList = (entry, max) =>
  z
    .string()
    .max(20_000)
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(entry).max(max));

const yesOrNo = z.union([z.boolean(), flag]);

/** The form fields that go with a roster's file. `text` stands in for the file. */
export const rosterInput = z.object({
  text: z.string().optional(),
  sheets: commaList(z.coerce.number().int().min(0), ROSTER_LIMITS.sheets).optional(),
  // The groups that titles name make one more column.
  columns: commaList(z.enum(COLUMN_ROLES), ROSTER_LIMITS.lastColumn + 1).optional(),
  fillDown: yesOrNo.default(false),
  selfJoinGroups: commaList(z.string(), LIMITS.groupsPerCommunity).prefault(''),
  addGroups: yesOrNo.default(true),
  inviteFormer: yesOrNo.default(false),
});

/** What importing a preview does with the chosen options: whom it invites, who gains groups, and the groups it creates. */
export function planImport({ rows, newGroups }, { addGroups, inviteFormer }) {
  const toInvite = rows.filter(
    ({ standing }) => standing === 'new' || (standing === 'former' && inviteFormer),
  );
  const toRegroup = addGroups ? rows.filter(canGainGroups) : [];
  const used = new Set([...toInvite, ...toRegroup].flatMap(({ groups }) => groups));
  return { toInvite, toRegroup, newGroups: newGroups.filter((name) => used.has(name)) };
}

export const canGainGroups = ({ missingGroups }) => missingGroups.length > 0;
