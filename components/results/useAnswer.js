import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemembered } from '../../context/CommunityContext';
import { LIMITS } from '../../domain/limits';
import { codePointLength } from '../../domain/text';
import { useAnswerMutation, useWithdrawAnswerMutation } from '../../store/answers';
import { toggled } from '../../utils/toggled';

const isSame = (one, other) =>
  one.comment === other.comment &&
  one.optionIds.length === other.optionIds.length &&
  one.optionIds.every((id) => other.optionIds.includes(id));

/** The member's answer in the making. The card and the post share it, and it outlasts leaving the screen. */
export function useAnswer(post) {
  const { t } = useTranslation();
  const [draft, setDraft] = useRemembered(`answer:${post.id}`);
  const [triedEmpty, setTriedEmpty] = useState(false);
  const [save, saving] = useAnswerMutation();
  const [remove] = useWithdrawAnswerMutation();

  const target = { communityId: post.communityId, postId: post.id };
  const saved = { optionIds: post.myResponse?.optionIds ?? [], comment: post.myResponse?.comment ?? '' };
  const shown = (post.status === 'open' && draft) || saved;
  // The options may have been edited since the draft was made.
  const optionIds = post.options.map(({ id }) => id).filter((id) => shown.optionIds.includes(id));
  const answer = { optionIds, comment: shown.comment };
  const lacksChoice = post.options.length > 0 && optionIds.length === 0;
  const commentError =
    codePointLength(answer.comment) > LIMITS.comment
      ? t('validation.tooLong', { max: LIMITS.comment })
      : undefined;
  const discard = () => setDraft(undefined);

  function change(changes) {
    const next = { ...answer, ...changes };
    setTriedEmpty(false);
    setDraft(isSame(next, saved) ? undefined : next);
  }

  return {
    ...answer,
    isChanged: !isSame(answer, saved),
    hasNewComment: answer.comment !== saved.comment,
    isSending: saving.isLoading,
    choiceError:
      triedEmpty && lacksChoice && t(post.multiSelect ? 'errors.choose_some' : 'errors.choose_one'),
    commentError,
    discard,
    setComment: (comment) => change({ comment }),
    choose(id) {
      change({ optionIds: post.multiSelect ? toggled(optionIds, id) : [id] });
    },
    async send() {
      setTriedEmpty(lacksChoice);
      if (lacksChoice || commentError) return;
      await save({ ...target, ...answer }).unwrap();
      discard();
    },
    withdraw: () => remove(target).unwrap().then(discard),
  };
}
