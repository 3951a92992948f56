import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { LIMITS } from '../../domain/limits';
import { BLANK_OPTIONS, draftQuestion, hasWords } from '../../domain/postDraft';
import { plainQuestion } from '../../domain/questions';
import { Callout } from '../ui/Callout';
import { Toggle } from '../ui/ChoiceRow';
import { FormControl } from '../ui/form';
import { ShortList } from '../ui/MovingRows';
import { Field } from '../ui/TextField';
import { AddButton } from './AddButton';
import { OptionFields } from './OptionFields';
import { QuestionCard } from './QuestionCard';

/** What a post asks: the options of its title, until a question is added, or a recruitment's slots. */
export function AskingFields({ form, type, isAnswered }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { control } = form;
  const { fields, append, move, remove, replace } = useFieldArray({ control, name: 'questions' });
  const { errors } = useFormState({ control, name: 'questions' });
  const areSlots = type === 'recruitment';

  function addQuestion() {
    const { questions, options, multiSelect } = form.getValues();
    const last = questions.at(-1) ?? plainQuestion(options, type === 'survey' && multiSelect);
    // A meeting's motions are all put in the same way.
    const next = draftQuestion(type === 'vote' ? { ...last, label: '' } : {});
    if (questions.length > 0) return append(next);
    // With no option typed yet there is nothing to add to, and the first question is the one that is wanted.
    replace(hasWords(last) ? [last, next] : [last]);
    form.setValue('options', BLANK_OPTIONS);
    form.clearErrors('options');
  }

  async function removeQuestion(index) {
    const words = areSlots ? 'composer.slots.removeAll' : 'composer.question.removal';
    const asking = {
      title: t(`${words}.title`),
      body: t('composer.discard.body'),
      tone: 'danger',
      icon: 'trash',
    };
    const isBlank = !hasWords(form.getValues(`questions.${index}`));
    if (isBlank || (await confirm({ ...asking, confirmLabel: t(`${words}.label`) }))) remove(index);
  }

  const lock = isAnswered && <Callout tone="neutral" icon="lock-closed" text={t('errors.options_fixed')} />;
  if (areSlots)
    return (
      <Field error={errors.questions?.root?.message ?? errors.questions?.message}>
        {fields.length > 0 && lock}
        {fields.map(({ id }, index) => (
          <View key={id} className="gap-1.5">
            <OptionFields {...{ control, type, isAnswered }} name={`questions.${index}.options`} />
            {!isAnswered && (
              <AddButton
                variant="plain"
                icon="trash-outline"
                label={t('composer.slots.removeAll.label')}
                onPress={() => removeQuestion(index)}
              />
            )}
          </View>
        ))}
        {fields.length === 0 && !isAnswered && (
          <AddButton
            label={t('composer.slots.begin')}
            onPress={() => append(draftQuestion({ kind: 'multiple' }))}
          />
        )}
      </Field>
    );

  if (isAnswered && type !== 'safety') return lock;
  return (
    <View className="gap-3">
      {lock}
      {fields.length === 0 && <OptionFields {...{ control, type, isAnswered }} name="options" />}
      {fields.length === 0 && type === 'survey' && (
        <FormControl as={Toggle} control={control} name="multiSelect" label={t('fields.multiSelect')} />
      )}
      <ShortList ids={fields.map(({ id }) => id)} className="gap-3">
        {fields.map(({ id }, index) => (
          <QuestionCard
            key={id}
            {...{ control, index, type, isAnswered }}
            count={fields.length}
            onMove={(to) => move(index, to)}
            onRemove={() => removeQuestion(index)}
          />
        ))}
      </ShortList>
      {!isAnswered && fields.length < LIMITS.questions && (
        <AddButton label={t('composer.question.add')} onPress={addQuestion} />
      )}
    </View>
  );
}
