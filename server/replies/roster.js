import { z } from 'zod';
import { count, each, flag, id, listOf, object, text, texts } from './parts.js';

const outcome = object({
  ...each(count, 'listed', 'invited', 'childrenAdded', 'changed', 'regrouped', 'left', 'childrenLeft'),
  ...each(count, 'groupsCreated', 'columnsCreated'),
});

const child = { name: text, reading: text, number: count.nullable() };

const row = object({
  ...each(text, 'key', 'name', 'reading'),
  line: count,
  lines: z.array(count),
  ...each(text.nullable(), 'destination', 'standing', 'leftOutAs', 'problem'),
  ...each(texts, 'sheets', 'groups', 'missingGroups', 'changes', 'notes'),
  children: listOf({ ...child, groups: texts }),
  action: z.enum(['add', 'change', 'none', 'leaveOut']),
  willInvite: flag,
  questions: listOf({
    text,
    choices: listOf({ value: text, label: text }),
    candidates: count,
    chosen: text,
    isAnswered: flag,
  }),
});

export default {
  'POST C/roster/preview': object({
    ...each(texts, 'sheets', 'newGroups', 'selfJoinGroups', 'openClasses'),
    chosenSheets: z.array(count),
    columns: listOf({
      ...each(text, 'heading', 'sample', 'role'),
      keptAs: text.nullable(),
      isTitles: flag.optional(),
    }),
    canFillDown: flag,
    rows: z.array(row),
    counts: object(each(count, 'households', 'adults', 'children')),
    outcome,
    missing: listOf({
      id,
      name: text,
      ...each(texts, 'groups', 'family'),
      ...each(flag, 'isChild', 'isInRostersGroups', 'leaves'),
    }),
    previewKey: text,
    refusal: text.nullable(),
  }),
  'POST C/roster/import': outcome,
  'GET C/roster/class-lists': object({
    lists: listOf({ name: text.nullable(), people: listOf({ ...child, adults: texts, isOnPaper: flag }) }),
  }),
};
