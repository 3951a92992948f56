import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isChoice, QUESTION_KINDS } from '../../domain/questions';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Toggle } from '../ui/ChoiceRow';
import { FormControl, FormText } from '../ui/form';
import { Pills } from '../ui/Pills';
import { Text } from '../ui/Text';
import { Field } from '../ui/TextField';
import { OptionFields } from './OptionFields';

/** One of `count` questions of a form. `onMove` takes the index to move it to. */
export function QuestionCard({ control, index, count, type, isAnswered, onMove, onRemove }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'composer.question' });
  const name = `questions.${index}`;
  const number = index + 1;
  const { field: kind, fieldState } = useController({ control, name: `${name}.kind` });
  // A kind that was chosen before the post became a vote stays in view, with its error.
  const kinds = QUESTION_KINDS.filter(
    (each) => type !== 'vote' || isChoice({ kind: each }) || each === kind.value,
  );
  return (
    <Card tight role="group" aria-label={t('name', { number })}>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="strong" className="grow px-1">
          {t('name', { number })}
        </Text>
        {!isAnswered && count > 1 && (
          <>
            <IconButton
              icon="arrow-up"
              label={t('up', { number })}
              disabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('down', { number })}
              disabled={number === count}
              onPress={() => onMove(index + 1)}
            />
          </>
        )}
        {!isAnswered && (
          <IconButton
            icon="trash-outline"
            colour="quiet"
            label={t('remove', { number })}
            onPress={onRemove}
          />
        )}
      </View>
      <FormText
        hideLabel
        control={control}
        name={`${name}.label`}
        label={t('label')}
        placeholder={t('label')}
        readOnly={isAnswered}
      />
      {!isAnswered && (
        <Field error={fieldState.error?.message}>
          <Pills
            wrap
            label={t('kind')}
            options={kinds.map((value) => ({ value, label: t(`kinds.${value}`) }))}
            value={kind.value}
            onChange={kind.onChange}
          />
        </Field>
      )}
      {isChoice({ kind: kind.value }) && (
        <OptionFields control={control} name={`${name}.options`} type={type} isAnswered={isAnswered} />
      )}
      {!isAnswered && (
        <FormControl as={Toggle} control={control} name={`${name}.required`} label={t('required')} />
      )}
    </Card>
  );
}
