import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { placesLeft } from '../../domain/responses';
import { useIsOffline } from '../../store/connection';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { AnswerOptions } from './AnswerOptions';
import { Given } from './Given';
import { useAnswer } from './useAnswer';

const SEND_LABELS = {
  survey: 'answer.send',
  safety: 'answer.send',
  vote: 'answer.vote',
  recruitment: 'answer.apply',
};

export function OpenAnswer({ post, compact }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const answer = useAnswer(post);
  const wording = post.type === 'recruitment' ? 'answer.recruitment' : 'answer.question';
  const isSettled = Boolean(post.myResponse) && !answer.isChanged;
  const isEditing = Boolean(post.myResponse) && answer.isChanged;
  // The button still works, as a place may have come free a moment ago.
  const looksFull = !post.myResponse && placesLeft(post.capacity, post.responders) === 0;

  async function withdraw() {
    const agreed = await confirm({
      title: t(`${wording}.confirm`),
      body: t(`${wording}.consequence`),
      confirmLabel: t('answer.withdraw'),
      cancelLabel: t('answer.keep'),
      tone: 'danger',
    });
    if (agreed) await answer.withdraw();
  }

  return (
    <View className="gap-3">
      <AnswerOptions
        post={post}
        chosen={answer.optionIds}
        onChoose={answer.choose}
        error={answer.choiceError}
        tone={isSettled ? 'success' : 'accent'}
        disabled={isOffline || answer.isSending}
      />
      {post.anonymous && (
        <Text variant="caption" className="px-1">
          {t('answer.anonymous')}
        </Text>
      )}
      {!post.anonymous && (!compact || answer.hasNewComment) && (
        <TextField
          multiline
          rows={2}
          label={t('common.optional', { label: t('fields.comment') })}
          hint={t('answer.commentHint')}
          value={answer.comment}
          onChangeText={answer.setComment}
          error={answer.commentError}
          readOnly={isOffline || answer.isSending}
        />
      )}
      {answer.isChanged && (
        <Text variant="label" colour="attention-ink" className="px-1">
          {t(isEditing ? 'answer.unsentChanges' : 'answer.unsent')}
        </Text>
      )}
      {isSettled ? (
        <Given text={t(`${wording}.given`)} />
      ) : (
        <Button
          label={t(isEditing ? 'answer.change' : SEND_LABELS[post.type])}
          disabled={isOffline}
          onPress={answer.send}
          {...(looksFull && { variant: 'tinted', tone: 'neutral' })}
        />
      )}
      {isEditing && <Button small variant="plain" label={t('answer.undo')} onPress={answer.discard} />}
      {isSettled && !compact && (
        <Button
          small
          variant="plain"
          tone="danger"
          label={t(`${wording}.withdraw`)}
          disabled={isOffline}
          onPress={withdraw}
        />
      )}
    </View>
  );
}
