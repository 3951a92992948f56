import { optionsOf } from '../../domain/questions';
import { helpOptionIds } from '../../domain/tally';

export const PAGE_SIZE = 50;
/** Fewer than this are found faster by eye. */
export const SEARCH_FROM = 20;

const LISTS = ['responses', 'non-responders', 'breakdown'];

/** A post's lists, the first of which opens. A form's tally is too long to stand above the others. */
export function listsOf(post) {
  if (post.type === 'safety') return ['safety', ...LISTS];
  return post.questions.length > 1 ? ['summary', ...LISTS] : LISTS;
}

function answerFilterOf(post, answer) {
  if (answer === 'commented') return { commented: true };
  if (answer === 'needsHelp') return helpOptionIds(post).length > 0 && { needsHelp: true };
  return optionsOf(post.questions).some(({ id }) => id === answer) && { optionId: answer };
}

/**
 * The list on screen as the routes take it, from what the reader has `chosen`: `{list, answer, group, onPaper, search}`.
 * A choice that an edit has since removed from the post narrows nothing.
 */
export function viewOf(post, chosen) {
  const lists = listsOf(post);
  const list = lists.includes(chosen.list) ? chosen.list : lists[0];
  const people = { list, groupId: chosen.group?.id, search: chosen.search || undefined };
  if (list === 'responses') return { ...people, ...answerFilterOf(post, chosen.answer) };
  if (list === 'non-responders') return { ...people, hasAccount: chosen.onPaper ? false : undefined };
  return { list };
}
