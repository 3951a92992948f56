import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isChoice } from '../../domain/questions';
import { placesLeft } from '../../domain/responses';
import { toggled } from '../../utils/toggled';
import { inLanguageOf } from '../posts/postLook';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Text } from '../ui/Text';
import { Field, TextField } from '../ui/TextField';
import { PlacesLeft } from './Places';

const INPUTS = { number: { inputMode: 'numeric', autoComplete: 'off' }, text: { multiline: true, rows: 2 } };

function Choices({ post, question, name, value, onChange, error, compact, ...rowProps }) {
  const { t } = useTranslation();
  const multiple = question.kind === 'multiple';
  // Radio buttons speak for themselves, where space is short or the question has words of its own.
  const needsHint = multiple || !(compact || question.label);
  function choose(id) {
    const isUndone = !question.required && value.includes(id);
    onChange(multiple || isUndone ? toggled(value, id) : [id]);
  }
  return (
    <Field label={needsHint && t(multiple ? 'answer.chooseSome' : 'answer.chooseOne')} error={error}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={name}
        className={compact ? 'gap-1.5' : 'gap-2'}
        {...inLanguageOf(post)}
      >
        {question.options.map(({ id, label, capacity }) => (
          <ChoiceRow
            key={id}
            small={compact}
            label={label}
            multiple={multiple}
            checked={value.includes(id)}
            onPress={() => choose(id)}
            {...rowProps}
          >
            <PlacesLeft left={placesLeft(capacity, post.taken?.[id] ?? 0)} answerPer={post.answerPer} />
          </ChoiceRow>
        ))}
      </View>
    </Field>
  );
}

/**
 * A field for each of a post's questions. `values` and `faults` are those of domain/answerValues.js,
 * and `onChange` takes the values that changed. `tone` colours the chosen options.
 */
export function QuestionFields({ post, values, faults = {}, onChange, tone, disabled, compact }) {
  const { t } = useTranslation();
  return post.questions.map((question) => {
    const { id, kind, label, required } = question;
    const name = label || post.title;
    const error = faults[id] && t(`errors.${faults[id].code}`, faults[id].values);
    const change = (value) => onChange({ [id]: value });
    return (
      <View key={id} className="gap-1.5">
        {label ? (
          <Text variant="strong" className="px-1" {...inLanguageOf(post)}>
            {required ? label : t('common.optional', { label })}
          </Text>
        ) : null}
        {isChoice(question) ? (
          <Choices
            {...{ post, question, name, error, tone, disabled, compact }}
            value={values[id]}
            onChange={change}
          />
        ) : (
          <TextField
            hideLabel
            label={name}
            placeholder={kind === 'number' ? t('answer.numberExample') : undefined}
            value={values[id]}
            onChangeText={change}
            error={error}
            readOnly={disabled}
            {...INPUTS[kind]}
          />
        )}
      </View>
    );
  });
}

/** The comment that goes with an answer. It takes the same props. */
export function CommentField({ values, faults = {}, onChange, disabled }) {
  const { t } = useTranslation();
  return (
    <TextField
      {...INPUTS.text}
      label={t('common.optional', { label: t('fields.comment') })}
      value={values.comment}
      onChangeText={(comment) => onChange({ comment })}
      error={faults.comment && t(`errors.${faults.comment.code}`, faults.comment.values)}
      readOnly={disabled}
    />
  );
}
