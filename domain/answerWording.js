// The words around an answer form, for the app and the personal page alike.

export const SEND_LABELS = {
  survey: 'answer.send',
  safety: 'answer.send',
  vote: 'answer.vote',
  recruitment: 'answer.apply',
};

/** The catalogue's section on having given, and on withdrawing, this post's kind of answer. */
export const answerSectionOf = ({ type }) =>
  type === 'recruitment' ? 'answer.recruitment' : 'answer.question';

/** The catalogue's key for why an open post that is addressed to someone asks them nothing. */
export function whyNobodyIsAsked({ type, answerPer }) {
  if (answerPer !== 'child') return 'errors.ballot_with_former_household';
  return type === 'vote' ? 'answer.noChildsBallot' : 'answer.noChild';
}

export function wordWhoSees(t, { answerPer, anonymous, leadersHelp }) {
  const isShared = answerPer !== 'member';
  const sentences = anonymous
    ? ['anonymous', isShared && 'householdSeesVote']
    : [leadersHelp ? 'leadersSee' : 'adminsSee', isShared && 'householdSees'];
  return sentences
    .filter(Boolean)
    .map((key) => t(`answer.${key}`))
    .join(t('answer.betweenSentences'));
}
