import { useEffect, useState } from 'react';
import { itemsOf } from '../../store/api';
import { targetOf, useResultPeopleInfiniteQuery } from '../../store/results';
import { PAGE_SIZE } from '../results/views';

const FEWEST_IN_HAND = 5;

/**
 * Works down those who have not answered, from `first`, as narrowed by `filters`. Whoever is `shown` stays until
 * they are dealt with, however the list changes, so that a tap never lands on someone else.
 * `first`, `shown` and what `turnTo` takes are `{person, response}`.
 */
export function usePile(post, filters, first) {
  const isCorrection = Boolean(first.response);
  const query = useResultPeopleInfiniteQuery(
    { ...targetOf(post), list: 'non-responders', ...filters, limit: PAGE_SIZE },
    { skip: isCorrection },
  );
  const [inTurn, setInTurn] = useState(first);
  const [outOfTurn, setOutOfTurn] = useState(null);
  // For each respondent who has been shown: whether they were skipped.
  const [passed, setPassed] = useState({});

  const waiting = itemsOf(query.currentData);
  const place = waiting.findIndex(({ id }) => id === inTurn?.person.respondentId);
  const notPassed = (people) => people.filter(({ id }) => passed[id] === undefined);
  const ahead = notPassed(waiting.slice(place + 1));
  const next = ahead[0] ?? notPassed(waiting.slice(0, Math.max(place, 0)))[0];
  if (!inTurn && next) setInTurn({ person: next });

  const { fetchNextPage } = query;
  const needsMore = query.hasNextPage && !query.isFetching && !query.isError && ahead.length < FEWEST_IN_HAND;
  useEffect(() => {
    if (needsMore) fetchNextPage();
  }, [needsMore, fetchNextPage]);

  const shown = outOfTurn ?? inTurn;
  const skipped = waiting.filter(({ id }) => passed[id]).length;
  return {
    query,
    shown,
    skipped,
    moveOn({ isSkipped = false } = {}) {
      const id = shown.person.respondentId;
      setPassed((before) => ({ ...before, [id]: isSkipped }));
      setOutOfTurn(null);
      if (id === inTurn?.person.respondentId) setInTurn(next ? { person: next } : null);
    },
    turnTo: setOutOfTurn,
    returnToSkipped: () =>
      setPassed(Object.fromEntries(Object.entries(passed).filter(([, isSkipped]) => !isSkipped))),
  };
}
