import { percentOf } from '../../domain/responses';
import { wordOthers } from '../../domain/tally';

/** So many of those whom a post counts: people, households or children. */
export const wordRespondents = (t, { answerPer }, count) =>
  t('results.respondents', { context: answerPer, count });

export const wordShare = (t, { answerPer }, { responders: part, audienceSize: whole }) =>
  t('results.share', { context: answerPer, part, whole, percent: percentOf(part, whole) });

export const wordChosen = (t, { answerPer }, part, responders) =>
  t('results.chosen', { context: answerPer, part, percent: percentOf(part, responders) });

/** Whether the quorum is met, and then what it is. */
export const wordQuorum = (t, post, { quorum }) => [
  t(quorum.met ? 'results.quorum.met' : 'results.quorum.missed', { context: post.status }),
  t(quorum.moreThan ? 'results.quorum.moreThan' : 'results.quorum.atLeast', {
    ...quorum,
    needed: wordRespondents(t, post, quorum.needed),
  }),
];

/** A group without a name holds those who are in none of the others. */
export const wordGroup = (t, post, { name }) => name ?? wordOthers(t, post);

export const wordEnteredBy = (t, { name }) =>
  t('results.enteredBy', { name: name || t('common.formerMember') });

export const wordPlacing = (t, { groupNames, classNumber }) =>
  [groupNames.join(t('common.separator')), classNumber && t('results.classNumber', { number: classNumber })]
    .filter(Boolean)
    .join(' ');
