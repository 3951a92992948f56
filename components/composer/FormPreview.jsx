import { useTranslation } from 'react-i18next';
import { valuesOf } from '../../domain/answerValues';
import { questionsIn } from '../../domain/posts';
import { QuestionFields } from '../answers/QuestionFields';
import { Text } from '../ui/Text';

/** What a post asks, as its readers will see it. */
export function FormPreview({ post }) {
  const { t } = useTranslation();
  const { answerPer, quorum, capacity } = post;
  function wordOption(option) {
    if (option.capacity) return t('composer.slots.limited', option);
    return option.needsHelp ? t('composer.needsHelp.marked', option) : option.label;
  }
  const questions = questionsIn(post).map((question, index) => ({
    ...question,
    id: `question${index}`,
    options: question.options.map((option) => ({
      id: option.label,
      label: wordOption(option),
      capacity: null,
    })),
  }));
  const terms = [
    capacity !== null && t('composer.places', { count: capacity }),
    answerPer !== 'member' && t('composer.answerPer.term', { unit: t(`composer.answerPer.${answerPer}`) }),
    quorum &&
      t('composer.quorum.term', {
        share: t(`composer.quorum.${quorum.moreThan ? 'over' : 'atLeast'}`, quorum),
      }),
    post.remindBeforeDeadline && t('fields.remindBeforeDeadline'),
  ];
  return (
    <>
      <QuestionFields disabled compact post={{ ...post, questions }} values={valuesOf(questions)} />
      {terms.filter(Boolean).map((term) => (
        <Text key={term} variant="label">
          {term}
        </Text>
      ))}
    </>
  );
}
