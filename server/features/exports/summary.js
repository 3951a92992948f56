import { slotsOf } from '../../../domain/questions.js';
import { percentOf, placesLeft } from '../../../domain/responses.js';
import { quorumOf, wordOthers } from '../../../domain/tally.js';
import { optionHeading } from './columns.js';

export const headings = (word, ...columns) => columns.map((column) => word(`columns.${column}`));

/** Question by question: a count for each option, and the sum of a number. */
function figureColumns(post, word) {
  let counted = 0;
  return post.questions.flatMap((question) => {
    if (question.kind === 'number')
      return {
        heading: word('columns.sumOf', { question: question.label || post.title }),
        cellOf: ({ sums }) => sums[question.id],
      };
    return question.options.map((option) => {
      const place = counted++;
      return { heading: optionHeading(post, question, option), cellOf: ({ counts }) => counts[place] };
    });
  });
}

function quorumCells(post, total, word) {
  const { needed, met, moreThan, numerator, denominator } = quorumOf(post.quorum, total);
  const share = word(moreThan ? 'cells.moreThanShare' : 'cells.atLeastShare', { numerator, denominator });
  return [share, needed, word(met ? 'cells.quorumMet' : 'cells.quorumNotMet')];
}

/** Under the counts of slots, how many each takes and how many it has left. */
function slotRows(post, total, word) {
  const slots = slotsOf(post);
  if (!slots.some(({ capacity }) => capacity)) return [];
  const rowOf = (name, cells) => [word(`cells.${name}`), null, null, null, null, ...cells];
  return [
    rowOf(
      'capacity',
      slots.map(({ capacity }) => capacity ?? null),
    ),
    rowOf(
      'placesLeft',
      slots.map(({ capacity }, place) => placesLeft(capacity, total.counts[place])),
    ),
  ];
}

/** The quorum and the places are of the whole post, so a summary of some groups has neither. */
export function summaryTable({ post, content: { total, groups, others }, t, word }) {
  const isWhole = !post.scope;
  const hasQuorum = isWhole && post.quorum;
  const figures = figureColumns(post, word);
  const ifSplit = (cells) => (groups.length > 0 ? cells : []);
  const rowOf = (name, part) => [
    name,
    part.audienceSize,
    part.responders,
    part.audienceSize - part.responders,
    percentOf(part.responders, part.audienceSize),
    ...figures.map(({ cellOf }) => cellOf(part)),
    ...ifSplit([part.shared]),
  ];
  const header = [
    ...headings(word, 'group', 'audienceSize', 'responders', 'unanswered', 'rate'),
    ...figures.map(({ heading }) => heading),
    ...ifSplit(headings(word, 'shared')),
    ...(hasQuorum ? headings(word, 'quorum', 'quorumNeeded', 'quorumMet') : []),
  ];
  return {
    header,
    items: [
      [
        ...rowOf(word(isWhole ? 'cells.total' : 'cells.totalOfChosen'), total),
        ...(hasQuorum ? quorumCells(post, total, word) : []),
      ],
      ...groups.map((group) => rowOf(group.name, group)),
      ...(others.audienceSize > 0 ? [rowOf(wordOthers(t, post), others)] : []),
      ...(isWhole ? slotRows(post, total, word) : []),
    ],
    rowOf: (cells) => header.map((_, column) => cells[column] ?? null),
  };
}
