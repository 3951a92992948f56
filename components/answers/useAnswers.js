import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity, useRemembered } from '../../context/CommunityContext';
import { answersIn, areSameValues, faultsIn, valuesOf, withChanges } from '../../domain/answerValues';
import { differences } from '../../domain/posts';
import { useAnswerMutation, useWithdrawAnswerMutation } from '../../store/answers';
import { showSuccess } from '../../utils/toast';

const revisionOf = ({ response, hiddenRevision }) => response?.revision ?? hiddenRevision ?? 0;

/** Release 0.1.0 kept one `{optionIds, comment}`, for the member alone. */
function draftsIn(remembered = {}, post, memberId) {
  const { optionIds, comment } = remembered;
  if (!optionIds) return remembered;
  const choice = post.questions[0] && { [post.questions[0].id]: optionIds };
  return { [memberId]: { changes: { ...choice, ...(comment && { comment }) } } };
}

function entryOf({ questions }, respondent, draft) {
  const saved = valuesOf(questions, respondent.response);
  const values = withChanges(questions, saved, draft?.changes);
  const isApplying = Boolean(draft?.changes.applies) && !respondent.answered;
  const isChanged = isApplying || !areSameValues(questions, saved, values);
  const isOutdated = draft?.revision !== undefined && draft.revision !== revisionOf(respondent);
  return {
    respondent,
    saved,
    values,
    isApplying,
    isChanged,
    isOutdated,
    faults: faultsIn(questions, values),
  };
}

const requestFor = ({ questions }, { respondent, saved, values }) => ({
  respondentId: respondent.id,
  revision: revisionOf(respondent),
  answers: answersIn(questions, values),
  ...(values.comment !== saved.comment && { comment: values.comment }),
});

/** Gives a function for entries whose reply was lost. Once they show as saved, that replaces "cannot connect". */
function useLateConfirmation({ questions }, entries) {
  const { t } = useTranslation();
  const [unconfirmed, setUnconfirmed] = useState([]);
  const isSaved = (sent) =>
    entries.some(
      ({ respondent, saved }) =>
        respondent.id === sent.respondent.id &&
        respondent.response &&
        areSameValues(questions, saved, sent.values),
    );
  const haveArrived = unconfirmed.length > 0 && unconfirmed.every(isSaved);
  useEffect(() => {
    if (haveArrived) showSuccess(t('answer.arrived'));
  }, [haveArrived, t]);
  return setUnconfirmed;
}

/**
 * The household's answers in the making, as an entry for each respondent whose answer the member may change.
 * The card and the post share the draft, which outlasts leaving the screen. It holds only what was touched and the
 * revision that was on screen, so an answer saved elsewhere shows through it, and `isOutdated` says so.
 */
export function useAnswers(post) {
  const { profile } = useCommunity();
  const [remembered, remember] = useRemembered(`answer:${post.id}`);
  const [triedIds, setTriedIds] = useState([]);
  const [save, { isLoading: isSaving }] = useAnswerMutation();
  const [remove, { isLoading: isWithdrawing }] = useWithdrawAnswerMutation();

  const target = { communityId: post.communityId, postId: post.id };
  const drafts = draftsIn(remembered, post, profile.id);
  const entries = post.respondents
    .filter(
      ({ answered, response, hiddenRevision }) =>
        response || !answered || (hiddenRevision && post.questions.length > 0),
    )
    .map((respondent) => ({
      ...entryOf(post, respondent, drafts[respondent.id]),
      wasTried: triedIds.includes(respondent.id),
    }));

  const awaitConfirmation = useLateConfirmation(post, entries);

  function keep(changedDrafts) {
    const kept = Object.entries({ ...drafts, ...changedDrafts }).filter(([, draft]) => draft);
    remember(kept.length > 0 ? Object.fromEntries(kept) : undefined);
  }

  const forget = (done) => keep(Object.fromEntries(done.map(({ respondent }) => [respondent.id, undefined])));

  function discard(discarded) {
    setTriedIds([]);
    forget(discarded);
  }

  // A draft that turns out to be saved, as after a lost reply, must not come back when the answer next changes.
  const spent = entries.filter(({ isOutdated, isChanged }) => isOutdated && !isChanged);
  const discardSpent = useEffectEvent(() => forget(spent));
  useEffect(() => {
    if (spent.length > 0) discardSpent();
  }, [spent.length]);

  return {
    entries,
    // The draft goes with the reply, which can come after the event that shows its outcome.
    isSending: isSaving || isWithdrawing,
    discard,
    change({ respondent, saved }, values) {
      const draft = drafts[respondent.id];
      const changes = differences({ ...saved, applies: false }, { ...draft?.changes, ...values });
      const revision = draft?.revision ?? revisionOf(respondent);
      keep({ [respondent.id]: Object.keys(changes).length > 0 && { changes, revision } });
    },
    async send(sent) {
      setTriedIds(sent.map(({ respondent }) => respondent.id));
      if (sent.some(({ faults }) => Object.keys(faults).length > 0)) return;
      const { error } = await save({ ...target, responses: sent.map((entry) => requestFor(post, entry)) });
      awaitConfirmation(error?.status === 0 ? sent : []);
      if (error) throw error;
      discard(sent);
    },
    async withdraw(entry) {
      const { respondent } = entry;
      await remove({ ...target, respondentId: respondent.id, revision: revisionOf(respondent) }).unwrap();
      discard([entry]);
    },
  };
}
