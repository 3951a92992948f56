import { count, each, flag, id, ids, instant, listOf, object, role, text, texts } from './parts.js';

const lastYear = object({ startedAt: instant, isRecent: flag, startedBy: text.nullable() }).nullable();
const person = { id, displayName: text };
const people = listOf(person);

export default {
  'GET C/new-year': object({
    yearsBegun: count,
    lastYear,
    groups: listOf({ id, suggestedId: id.nullable(), ...each(flag, 'isClass', 'isTopYear', 'carriesOn') }),
  }),
  'POST C/new-year/preview': object({
    lastYear,
    ...each(
      listOf({ ...person, role, groupIds: ids, reason: text.optional() }),
      'leavers',
      'spared',
      'admins',
    ),
    ungrouped: people,
    ...each(count, 'stayingCount', 'askedCount', 'movedListedCount', 'freedPlaces', 'scheduledPosts'),
    archivedGroups: listOf({ id, name: text, selfJoin: flag }),
    children: object({
      leaving: people,
      moves: listOf({ from: text, to: text, count }),
      withoutClass: people,
    }),
    leaders: listOf({ groupId: id, groupName: text, people }),
    invitations: object({ ending: people, lasting: listOf({ ...person, groupNames: texts }) }),
    heldPosts: listOf({ id, title: text }),
    joinLinks: listOf({ id, groupName: text }),
    previewKey: text,
  }),
  'POST C/new-year': object(each(count, 'archived', 'removed')),
};
