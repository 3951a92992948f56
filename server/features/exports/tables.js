import { holdsAnswers, wordingFor } from '../../../domain/exports.js';
import { optionsOf } from '../../../domain/questions.js';
import { wordOthers } from '../../../domain/tally.js';
import { shortened } from '../../../domain/text.js';
import { inBatches } from '../../platform/tables/batches.js';
import { withAnswers } from '../results/everyRespondent.js';
import { withExtraValues } from './choices.js';
import { onSheetOf } from './classChildren.js';
import { answerColumns, readColumns } from './columns.js';
import { summaryTable } from './summary.js';

// In a file's name, beside the title, the date and a group.
const LONGEST_FILTER_NAME = 16;
const EXTRAS_PER_BATCH = 200;

/** A sheet for each group that counts anyone, and a last one for the people in none of them. */
function sheetsOf({ post, sheetGroups, content: people, t }, scope) {
  const isIn = (person) => (group) => person.groupIds.includes(group.id);
  const others = people.filter((person) => !sheetGroups.some(isIn(person)));
  const sheets = [
    ...sheetGroups.map((group) => [group.name, onSheetOf(group, people)]),
    ...(others.length > 0 || sheetGroups.length === 0 ? [[wordOthers(t, post), others]] : []),
  ];
  return sheets.map(([name, items]) => ({ sheetName: name, title: `${name}  ${post.title}`, scope, items }));
}

function listTable(layout, filterScope) {
  const { db, post, kind, content: items, extraColumns, sheetGroups } = layout;
  const columns = (kind === 'reads' ? readColumns : answerColumns)({ ...layout, items });

  async function* complete(people) {
    for await (const answered of holdsAnswers(kind) ? withAnswers(db, post, people) : [people]) {
      if (extraColumns.length === 0) yield answered;
      else for (const batch of inBatches(answered, EXTRAS_PER_BATCH)) yield withExtraValues(db, batch);
    }
  }
  function newTotal() {
    const totals = columns.map((column) => column.newTotal?.());
    return {
      add: (person) => totals.forEach((total) => total?.add(person)),
      row: () => totals.map((total) => total?.cell() ?? null),
    };
  }
  return {
    header: columns.map(({ heading }) => heading),
    proseColumn: columns.findIndex(({ name }) => name === 'comment'),
    items,
    complete,
    rowOf: (person) => columns.map(({ cellOf }) => cellOf(person)),
    ...(sheetGroups && { sheets: sheetsOf(layout, filterScope), newTotal }),
  };
}

function groupScopeOf([first, ...more], word) {
  if (!first) return [];
  return [more.length > 0 ? word('groupAndMore', { name: first.name, more: more.length }) : first.name];
}

function filterScopeOf({ post, filters, t, word }) {
  const labelOf = (known) => (wanted) => known.find(({ id }) => id === wanted).label;
  const wordings = {
    groupId: () => wordOthers(t, post),
    optionId: labelOf(optionsOf(post.questions)),
    questionId: labelOf(post.questions),
    search: (typed) => typed,
    unreachable: () => word('filters.unreachable'),
    commented: () => word('filters.commented'),
    needsHelp: () => word('filters.needsHelp'),
    hasAccount: (hasAccount) => word(hasAccount ? 'filters.withAccount' : 'filters.withoutAccount'),
  };
  const name = Object.entries(filters)
    .map(([filter, value]) => wordings[filter](value))
    .join(' ');
  return name ? [shortened(name, LONGEST_FILTER_NAME)] : [];
}

/**
 * Lays out what `gather` gave, with what a file's name and a printed page say of it: the post's `title`, the
 * table's own `name`, a `scope` that is empty unless it is narrowed, and when it was `madeAt`.
 */
export function tableOf(gathered, { db, t, clock }) {
  const { post, kind, chosenGroups } = gathered;
  const word = wordingFor(t, post);
  const layout = { ...gathered, db, t, word, clock };
  const filterScope = filterScopeOf(layout);
  return {
    ...(kind === 'summary' ? summaryTable(layout) : listTable(layout, filterScope)),
    title: post.title,
    name: word(`tables.${kind}`),
    scope: [...groupScopeOf(chosenGroups, word), ...filterScope],
    // An anonymous vote's workbook depends on its counts alone, so that two copies can be compared.
    madeAt: post.anonymous ? '' : word('madeAt', { time: clock(Date.now()) }),
  };
}
