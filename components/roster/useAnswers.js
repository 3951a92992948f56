import { useState } from 'react';

const offers = (question, value) => question.choices.some((choice) => choice.value === value);

/** The answers ticked on a preview's rows. They count once the roster has been read again with `all` of them. */
export function useAnswers(source, rows) {
  const [ticked, setTicked] = useState([]);
  const questions = rows.flatMap((row) => row.questions);
  const tickedFor = (question) => ticked.find((value) => offers(question, value));
  const answer = (pairs) =>
    setTicked([
      ...ticked.filter((value) => !pairs.some(([question]) => offers(question, value))),
      ...pairs.map(([, value]) => value),
    ]);
  const changed = questions.filter(
    (question) => tickedFor(question) && !(question.isAnswered && tickedFor(question) === question.chosen),
  );
  const waitingOnOne = rows
    .filter(({ leftOutAs }) => leftOutAs === 'waiting')
    .flatMap((row) => row.questions)
    .filter((question) => question.candidates === 1 && !question.isAnswered && !tickedFor(question));
  return {
    answerTo: (question) => tickedFor(question) ?? question.chosen,
    onAnswer: (question, value) => answer([[question, value]]),
    waitingOnOne: waitingOnOne.length,
    takeOnlyCandidates: () => answer(waitingOnOne.map((question) => [question, question.choices[0].value])),
    areUnapplied: changed.length > 0,
    all: [
      ...(source.answers ?? []).filter((value) => !changed.some((question) => offers(question, value))),
      ...changed.map(tickedFor),
    ],
  };
}
