import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { slotsOf } from '../../domain/questions';
import { useIsOffline } from '../../store/connection';
import { targetOf, useTallyQuery } from '../../store/results';
import { Places } from '../answers/Places';
import { PrintRecordButton } from '../paper/PrintButtons';
import { PostFacts } from '../posts/PostFacts';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { QueryState } from '../ui/states';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { Figure } from './Figure';
import { QuestionCounts } from './QuestionCounts';
import { Quorum } from './Quorum';
import { ScopeNote } from './ScopeNote';
import { wordShare } from './wording';
import { WrittenTexts } from './WrittenTexts';

function Rate({ post, tally }) {
  const { t } = useTranslation();
  // Where places are limited, a share of the whole audience would make a full list look like a failure.
  if (post.capacity || slotsOf(post).some(({ capacity }) => capacity)) return null;
  const label = t('results.rate', { context: post.type });
  return (
    <Figure variant="strong" label={label} value={wordShare(t, post, tally)}>
      <ProgressBar tone="success" label={label} fraction={tally.responders / tally.audienceSize} />
    </Figure>
  );
}

function Sealed({ post: { deadline } }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  return (
    <Text>{deadline ? t('results.sealedUntil', { time: dateTime(deadline) }) : t('results.sealed')}</Text>
  );
}

export function Standing({ post }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (post.status === 'closed') return <Badge icon="lock-closed" label={t('results.final')} />;
  if (isOffline) return <Badge tone="attention" icon="pause" label={t('results.paused')} />;
  return <Badge tone="success" icon="pulse" label={t('results.live')} />;
}

export function Uncounted({ tally: { invited } }) {
  const { t } = useTranslation();
  return invited > 0 && <Text variant="caption">{t('results.invited', { count: invited })}</Text>;
}

/**
 * A post's live figures. `children(tally)` follow them inside the card. Set `standsAlone` away from the post,
 * which otherwise tells of its audience, deadline and places; the texts that people wrote are then listed too.
 */
export function TallyCard({ post, standsAlone, children }) {
  const { t } = useTranslation();
  const query = useTallyQuery(targetOf(post));
  return (
    <QueryState query={query}>
      {(tally) => (
        <Card strip="accent">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text role="heading" aria-level={2} variant="heading">
              {t('results.title')}
            </Text>
            <Standing post={post} />
          </View>
          {tally.scope && <ScopeNote scope={tally.scope} />}
          {standsAlone && <PostFacts brief post={post} />}
          {standsAlone && post.type === 'recruitment' && (
            <Places post={post} applicants={tally.scope ? post.responders : tally.responders} />
          )}
          <Rate post={post} tally={tally} />
          <Quorum post={post} counts={tally} />
          {(standsAlone || post.anonymous) && <PrintRecordButton post={post} tally={tally} />}
          {tally.sealed ? (
            <Sealed post={post} />
          ) : (
            tally.questions.map((question) => (
              <QuestionCounts key={question.id} post={post} question={question} counts={tally}>
                {standsAlone && question.kind === 'text' && question.answered > 0 && (
                  <WrittenTexts post={post} questionId={question.id} />
                )}
              </QuestionCounts>
            ))
          )}
          {post.anonymous && <Text variant="caption">{t('results.anonymous')}</Text>}
          <Uncounted tally={tally} />
          {children?.(tally)}
        </Card>
      )}
    </QueryState>
  );
}
