import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { percentOf } from '../../domain/responses';
import { useShownCountsQuery } from '../../store/answers';
import { Bar } from '../results/Bar';
import { Figure } from '../results/Figure';
import { Card } from '../ui/Card';
import { QueryState } from '../ui/states';
import { Text } from '../ui/Text';

function QuestionCounts({ question: { label, kind, options, sum }, counts: { responders, answerPer } }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 border-t border-line pt-3">
      {label ? <Text variant="strong">{label}</Text> : null}
      {kind === 'number' && (
        <Figure label={t('answer.counts.sum')} value={t('answer.counts.number', { sum })} />
      )}
      {options.map(({ id, label: option, count: part }) => {
        const percent = percentOf(part, responders);
        return (
          <Figure
            key={id}
            label={option}
            value={t('answer.counts.chosen', { context: answerPer, part, percent })}
          >
            <Bar percent={percent} />
          </Figure>
        );
      })}
    </View>
  );
}

/** The counts of a closed post, once an administrator has shown them to its audience. */
export function ShownCounts({ post }) {
  const { t } = useTranslation();
  const query = useShownCountsQuery({ communityId: post.communityId, postId: post.id });
  return (
    <QueryState query={query}>
      {(counts) => {
        const { responders, audienceSize, answerPer, quorum, questions } = counts;
        return (
          <Card strip="accent">
            <Text role="heading" aria-level={2} variant="heading">
              {t('answer.counts.title')}
            </Text>
            <Text>
              {t('answer.counts.turnout', { context: answerPer, part: responders, whole: audienceSize })}
            </Text>
            {quorum && (
              <Text variant="label" colour={quorum.met ? 'success-ink' : 'attention-ink'}>
                {t(quorum.met ? 'answer.counts.quorumMet' : 'answer.counts.quorumMissed', quorum)}
              </Text>
            )}
            {questions
              .filter(({ kind }) => kind !== 'text')
              .map((question) => (
                <QuestionCounts key={question.id} question={question} counts={counts} />
              ))}
          </Card>
        );
      }}
    </QueryState>
  );
}
