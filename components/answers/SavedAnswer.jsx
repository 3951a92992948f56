import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { valuesOf, wordValue } from '../../domain/answerValues';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Confirms that the server has an answer, and says who gave it if the reader did not. */
export function Given({ text, response }) {
  const { t } = useTranslation();
  const { profile } = useCommunity();
  const { via, savedBy } = response ?? {};
  const isOthers = savedBy && (via === 'entered' || savedBy.id !== profile.id);
  return (
    <View role="status" className="flex-row items-center gap-2 px-1">
      <Icon name="checkmark-circle" size={20} colour="success-ink" />
      <View className="flex-1">
        <Text variant="label" colour="success-ink">
          {text}
        </Text>
        {isOthers && (
          <Text variant="caption">
            {t(via === 'entered' ? 'answer.enteredBy' : 'answer.givenBy', {
              name: savedBy.name || t('common.formerMember'),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

/** What is saved for a respondent who has answered. `compact` leaves out a form's answers and the comment. */
export function SavedAnswer({ post, respondent: { id, name, response, hiddenRevision }, compact }) {
  const { t } = useTranslation();
  const { profile } = useCommunity();
  const isOwn = id === profile.id;
  const whose = post.answerPer === 'household' ? t('answer.household') : t('answer.person', { name });
  if (hiddenRevision) return <Given text={t('answer.enteredByOther', { name })} />;
  if (!response) return <Given text={t('answer.votedByOther', { context: post.answerPer, name })} />;

  const values = valuesOf(post.questions, response);
  const wordsFor = (question) => wordValue(question, values[question.id], t('common.separator'));
  const isForm = post.questions.length > 1;
  const answer = !isForm && post.questions[0] && wordsFor(post.questions[0]);
  const state = t(post.type === 'recruitment' ? 'answer.recruitment.given' : 'answer.answered');
  const headline = isOwn
    ? (answer && t('answer.yours', { answer })) || state
    : t('answer.theirs', { whose, answer: answer || state });
  return (
    <View className="gap-1">
      <Given text={headline} response={response} />
      {isForm &&
        !compact &&
        post.questions.map((question) => (
          <View key={question.id} className="px-1">
            <Text variant="caption">{question.label}</Text>
            <Text>{wordsFor(question) || t('answer.leftBlank')}</Text>
          </View>
        ))}
      {!compact && response.comment ? <Text className="px-1">{response.comment}</Text> : null}
    </View>
  );
}
