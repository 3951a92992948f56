import { useTranslation } from 'react-i18next';
import { useShownCountsQuery } from '../../store/answers';
import { QuestionCounts } from '../results/QuestionCounts';
import { Quorum } from '../results/Quorum';
import { Card } from '../ui/Card';
import { QueryState } from '../ui/states';
import { Text } from '../ui/Text';

/** The counts of a closed post, once an administrator has shown them to its audience. */
export function ShownCounts({ post }) {
  const { t } = useTranslation();
  const query = useShownCountsQuery({ communityId: post.communityId, postId: post.id });
  return (
    <QueryState query={query}>
      {(counts) => {
        const { responders, audienceSize, answerPer, questions } = counts;
        return (
          <Card strip="accent">
            <Text role="heading" aria-level={2} variant="heading">
              {t('answer.counts.title')}
            </Text>
            <Text>
              {t('answer.counts.turnout', { context: answerPer, part: responders, whole: audienceSize })}
            </Text>
            <Quorum post={post} counts={counts} />
            {questions
              .filter(({ kind }) => kind !== 'text')
              .map((question) => (
                <QuestionCounts key={question.id} post={post} question={question} counts={counts} />
              ))}
          </Card>
        );
      }}
    </QueryState>
  );
}
