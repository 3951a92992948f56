import { memoize } from '../../../domain/memoize.js';
import { isChoice } from '../../../domain/questions.js';
import { wordRespondent } from '../../../domain/tally.js';

// The columns of a list of respondents. Each is `{heading, cellOf(person)}`, and one that a total row counts has
// `newTotal()`, which gives `{add(person), cell()}`.

export const SEPARATOR = '; ';

/** With several questions, an option is named with its own. */
export const optionHeading = (post, question, option) =>
  post.questions.length > 1 ? `${question.label}: ${option.label}` : option.label;

function summed(heading, cellOf) {
  function newTotal() {
    let sum = 0;
    return { add: (person) => (sum += cellOf(person) ?? 0), cell: () => sum };
  }
  return { heading, cellOf, newTotal };
}

/** A total with a line for each of `kinds`, which are `{label, holds(person)}`. */
const countsOf = (kinds) => () => {
  const counts = kinds.map(() => 0);
  return {
    add: (person) => kinds.forEach(({ holds }, place) => holds(person) && counts[place]++),
    cell: () => kinds.map(({ label }, place) => `${label}: ${counts[place]}`).join('\n'),
  };
};

/** Gives a function from an answer's option ids to each question's labels, in the options' order. */
function labelReader({ questions }) {
  const options = questions.flatMap((question, place) =>
    question.options.map((option) => ({ ...option, place })),
  );
  const ranks = new Map(options.map(({ id }, rank) => [id, rank]));
  // Each cell of a row asks about the same answer.
  let lastIds, labels;
  return (optionIds) => {
    if (optionIds === lastIds) return labels;
    [lastIds, labels] = [optionIds, questions.map(() => null)];
    for (const rank of optionIds.map((id) => ranks.get(id)).sort((one, other) => one - other)) {
      const { place, label } = options[rank];
      labels[place] = labels[place] === null ? label : labels[place] + SEPARATOR + label;
    }
    return labels;
  };
}

function questionColumn(question, word, labelsOf) {
  const { id, kind, options } = question;
  const heading = question.label || word('columns.answer');
  const writtenBy = (person) => person.written?.[id] ?? null;
  if (!isChoice(question))
    return kind === 'number' ? summed(heading, writtenBy) : { heading, cellOf: writtenBy };
  return {
    heading,
    cellOf: (person) => (person.optionIds ? labelsOf(person.optionIds) : null),
    newTotal: countsOf(
      options.map((option) => ({
        label: option.label,
        holds: (person) => person.optionIds?.includes(option.id),
      })),
    ),
  };
}

/** A column for each question. The first also says who has not answered, and who applied without choosing. */
function questionColumns({ post, word }) {
  const labelsIn = labelReader(post);
  const [first = { heading: word('columns.answer'), cellOf: () => null }, ...others] = post.questions.map(
    (question, place) => questionColumn(question, word, (optionIds) => labelsIn(optionIds)[place]),
  );
  const unanswered = word('cells.unanswered');
  const choseNothing = post.type === 'recruitment' ? word('cells.applied') : null;
  const cellOf = (person) => (person.optionIds ? (first.cellOf(person) ?? choseNothing) : unanswered);
  return [{ ...first, cellOf }, ...others];
}

const optionColumns = (post) =>
  post.questions.flatMap((question) =>
    question.options.map((option) =>
      summed(optionHeading(post, question, option), ({ optionIds }) =>
        optionIds ? Number(optionIds.includes(option.id)) : null,
      ),
    ),
  );

/** Gives a function from a person's groups to their names, in the community's order. */
function groupNamer({ groups }) {
  const placesById = new Map(groups.map(({ id }, place) => [id, place]));
  return memoize((groupIds) => {
    const places = groupIds.flatMap((id) => placesById.get(id) ?? []).sort((one, other) => one - other);
    return places.map((place) => groups[place].name).join(SEPARATOR) || null;
  });
}

/** Columns headed by their names in `cells`, leaving out those that are false. */
const named = (word, cells) =>
  Object.entries(cells).flatMap(([name, cellOf]) =>
    cellOf ? { name, heading: word(`columns.${name}`), cellOf } : [],
  );

/** `states` are what the total row counts beside the names: `{label, holds(person)}`. */
function personColumns({ post, columns, items, showsHouseholdNumbers, t, word }, states) {
  const groupNamesOf = groupNamer(post);
  const has = (column) => columns.includes(column);
  const [name, ...others] = named(word, {
    name: (person) => (post.anonymous ? null : wordRespondent(t, person)),
    reading: has('reading') && ((person) => person.reading || null),
    children:
      items.some(({ children }) => children?.length) &&
      (({ children }) => [...new Set(children.map((child) => child.name))].join(SEPARATOR) || null),
    groups: (person) => groupNamesOf(person.groupIds),
    classNumber: has('classNumber') && ((person) => person.classNumber),
    household:
      has('household') && post.answerPer !== 'household' && ((person) => person.householdName || null),
    householdNumber:
      has('household') &&
      showsHouseholdNumbers &&
      items.some((person) => person.householdNumber) &&
      ((person) => person.householdNumber || null),
  });
  return [
    { ...name, newTotal: countsOf([{ label: word('cells.sum'), holds: () => true }, ...states]) },
    ...others,
  ];
}

const directoryColumns = ({ extraColumns }) =>
  extraColumns.map(({ id, name }) => ({
    heading: name,
    cellOf: (person) =>
      [...new Set(person.extraValues.map((values) => values[id]).filter(Boolean))].join(SEPARATOR) || null,
  }));

const wordHelper = (t, displayName) => wordRespondent(t, { displayName, hasLeft: displayName === null });
const enteredByWording = ({ t, word }) =>
  memoize((name) => word('cells.enteredBy', { name: wordHelper(t, name) }));

export function answerColumns(layout) {
  const { post, kind, columns, items, t, word, clock } = layout;
  const wordEntered = enteredByWording(layout);
  const isEntered = (person) => person.via === 'entered';
  // A single question for each member keeps its five columns, so there the comment says who entered an answer.
  const isForm = post.questions.length > 1 || post.answerPer !== 'member';
  const hasSavedBy = columns.includes('savedBy') || (isForm && items.some(isEntered));

  function savedBy(person) {
    if (isEntered(person)) return wordEntered(person.savedByName);
    if (!person.optionIds) return null;
    return post.answerPer === 'member' ? wordRespondent(t, person) : wordHelper(t, person.savedByName);
  }
  function comment(person) {
    if (hasSavedBy || !isEntered(person)) return person.comment ?? null;
    return `${person.comment ? `${person.comment} ` : ''}[${wordEntered(person.savedByName)}]`;
  }
  const states = [
    { label: word('cells.answered'), holds: (person) => person.optionIds },
    { label: word('cells.unanswered'), holds: (person) => !person.optionIds },
  ];
  return [
    ...personColumns(layout, kind === 'everyone' ? states : []),
    ...questionColumns(layout),
    ...named(word, {
      comment,
      answeredAt: (person) => (person.answeredAt ? clock(person.answeredAt) : null),
      turn: columns.includes('turn') && ((person) => person.turn),
      savedBy: hasSavedBy && savedBy,
    }),
    ...directoryColumns(layout),
    ...(layout.optionColumns ? optionColumns(post) : []),
  ];
}

export function readColumns(layout) {
  const { word, clock } = layout;
  const wordEntered = enteredByWording(layout);
  const [read, unread] = [word('cells.read'), word('cells.unread')];
  function status({ readAt, isReadEntered, readEnteredByName }) {
    if (!readAt) return unread;
    return isReadEntered ? `${read} [${wordEntered(readEnteredByName)}]` : read;
  }
  return [
    ...personColumns(layout, [
      { label: read, holds: (person) => person.readAt },
      { label: unread, holds: (person) => !person.readAt },
    ]),
    ...named(word, { status, readAt: (person) => person.readAt && clock(person.readAt) }),
    ...directoryColumns(layout),
  ];
}
