import { useRef, useState } from 'react';
import { answersIn, areSameValues, faultsIn, valuesOf, withChanges } from '../../domain/answerValues';
import { soleChoiceOf } from '../../domain/questions';
import { targetOf, useEnterAnswerMutation, useRemoveAnswerMutation } from '../../store/results';

const SETTLED_ELSEWHERE = ['answered_themselves', 'stale'];

/**
 * The answer being entered for `shown`, which is `{person, response}`. `onSaved` gets the same with the new response.
 * `conflict` is the refusal's code when they have been answered for in the meantime.
 */
export function useEntry(post, shown, onSaved) {
  const { questions } = post;
  const [enterAnswer, { isLoading: isSaving }] = useEnterAnswerMutation();
  const [removeAnswer] = useRemoveAnswerMutation();
  const [held, setHeld] = useState({});
  // Each option is a button of its own, and two may be pressed before the first has its reply.
  const isWriting = useRef(false);
  const draft = held.shown === shown ? held : { shown };
  const keep = (changes) => setHeld({ ...draft, ...changes });

  const saved = valuesOf(questions, shown?.response);
  const values = withChanges(questions, saved, draft.changes);
  const textKeys = [...questions.filter(({ kind }) => kind === 'text').map(({ id }) => id), 'comment'];
  const unsavedTexts = textKeys.filter((key) => values[key] !== saved[key]).map((key) => values[key]);
  const requestFor = ({ person, response }) => ({
    ...targetOf(post),
    respondentId: person.respondentId,
    revision: response?.revision ?? 0,
  });

  async function save(changes) {
    const sent = { ...values, ...changes };
    if (isWriting.current) return;
    if (Object.keys(faultsIn(questions, sent)).length > 0) return keep({ wasTried: true });
    isWriting.current = true;
    const { data, error } = await enterAnswer({
      ...requestFor(shown),
      answers: answersIn(questions, sent),
      comment: sent.comment,
    });
    isWriting.current = false;
    if (!error) return onSaved({ person: shown.person, response: data });
    if (!SETTLED_ELSEWHERE.includes(error.code)) throw error;
    keep({ conflict: error.code });
  }

  return {
    values,
    isSaving,
    unsavedText: unsavedTexts.join('\n').trim(),
    conflict: draft.conflict,
    faults: draft.wasTried ? faultsIn(questions, values) : {},
    isChanged: !draft.conflict && !areSameValues(questions, saved, values),
    takesOneTap: soleChoiceOf(questions)?.kind === 'single' && !shown?.response && !draft.showsForm,
    showForm: () => keep({ showsForm: true }),
    change: (changes) => keep({ changes: { ...draft.changes, ...changes } }),
    save,
    takeBack: (entered) => removeAnswer(requestFor(entered)).unwrap(),
  };
}
