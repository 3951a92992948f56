import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { answerSectionOf } from '../../domain/answerWording';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Text } from '../ui/Text';
import { CommentField, QuestionFields } from './QuestionFields';
import { Given, SavedAnswer } from './SavedAnswer';

function WithdrawButton({ post, name, onWithdraw, disabled }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const wording = answerSectionOf(post);
  async function withdraw() {
    const agreed = await confirm({
      title: t(`${wording}.confirm`, { context: name && 'named', name }),
      body: t(`${wording}.consequence`),
      confirmLabel: t('answer.withdraw'),
      cancelLabel: t('answer.keep'),
      tone: 'danger',
    });
    if (agreed) await onWithdraw();
  }
  return (
    <Button
      small
      variant="plain"
      tone="danger"
      label={t(`${wording}.withdraw`)}
      disabled={disabled}
      onPress={withdraw}
    />
  );
}

/**
 * One respondent's part of the form, for an `entry` of `useAnswers`. `isNamed` heads it with their name,
 * `isAmongOthers` has them ticked where there is nothing else to fill in, and `before` is the entry to copy from.
 */
export function RespondentFields({
  post,
  answers,
  entry,
  before,
  isNamed,
  isAmongOthers,
  compact,
  disabled,
}) {
  const { t } = useTranslation();
  const { respondent, saved, values, isChanged } = entry;
  const { name, response } = respondent;
  const isSettled = Boolean(response) && !isChanged;
  const onChange = (changed) => answers.change(entry, changed);
  const fields = { values, onChange, disabled };
  const { comment, ...copied } = before?.values ?? {};
  const offersCopy = !compact && !response && Object.values(copied).some((value) => value.length > 0);
  const isTicked = isAmongOthers && post.questions.length === 0 && !response;

  return (
    <View
      {...(isNamed && { role: 'group', 'aria-label': t('answer.person', { name }) })}
      className={`${compact ? 'gap-2' : 'gap-4'} ${isAmongOthers ? 'border-t border-line pt-3' : ''}`}
    >
      {isNamed && !isTicked && (
        <Text role="heading" aria-level={3} variant={compact ? 'strong' : 'heading'} className="px-1">
          {t(respondent.own ? 'answer.person' : 'answer.onBehalf', { name })}
        </Text>
      )}
      {isTicked && (
        <ChoiceRow
          multiple
          small={compact}
          label={t('answer.person', { name })}
          checked={isChanged}
          disabled={disabled}
          onPress={() => (isChanged ? answers.discard([entry]) : onChange({ applies: true }))}
        />
      )}
      {offersCopy && (
        <Button
          small
          variant="tinted"
          icon="copy-outline"
          label={t('answer.sameAs', { name: before.respondent.name })}
          disabled={disabled}
          onPress={() => onChange(copied)}
        />
      )}
      {entry.isOutdated && isChanged && response && (
        <Callout role="alert" tone="attention" icon="swap-horizontal" text={t('answer.savedMeanwhile')}>
          <View className="rounded-2xl bg-page p-3">
            <SavedAnswer post={post} respondent={respondent} />
          </View>
        </Callout>
      )}
      <QuestionFields
        {...fields}
        post={post}
        faults={entry.wasTried ? entry.faults : undefined}
        tone={isSettled ? 'success' : 'accent'}
        compact={compact}
      />
      {!post.anonymous && (compact ? values.comment !== saved.comment : !isTicked || isChanged) && (
        <CommentField {...fields} faults={entry.faults} />
      )}
      {isSettled && <Given text={t(`${answerSectionOf(post)}.given`)} response={response} />}
      {isSettled && !compact && (
        <WithdrawButton
          post={post}
          name={isNamed ? name : undefined}
          disabled={disabled}
          onWithdraw={() => answers.withdraw(entry)}
        />
      )}
    </View>
  );
}
