import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { slotsOf } from '../../domain/questions';
import { percentOf } from '../../domain/responses';
import { useIsOffline } from '../../store/connection';
import { useTallyQuery } from '../../store/results';
import { Places } from '../answers/Places';
import { PostFacts } from '../posts/PostFacts';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { QueryState } from '../ui/states';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { Bar } from './Bar';
import { Figure } from './Figure';
import { wordChosen, wordShare } from './wording';

function Rate({ post, tally }) {
  const { t } = useTranslation();
  // Where places are limited, a share of the whole audience would make a full list look like a failure.
  if (post.capacity || slotsOf(post).some(({ capacity }) => capacity)) return null;
  const label = t('results.rate', { context: post.type });
  return (
    <Figure variant="strong" label={label} value={wordShare(t, tally)}>
      <ProgressBar tone="success" label={label} fraction={tally.responders / tally.audienceSize} />
    </Figure>
  );
}

function Chart({ tally: { responders, options } }) {
  const { t } = useTranslation();
  return (
    <View className="mt-1 gap-4 border-t border-line pt-4">
      {options.map(({ id, label, count }) => (
        <Figure key={id} label={label} value={wordChosen(t, count, responders)}>
          <Bar percent={percentOf(count, responders)} />
        </Figure>
      ))}
    </View>
  );
}

function Sealed({ post: { deadline } }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  return (
    <Text>{deadline ? t('results.sealedUntil', { time: dateTime(deadline) }) : t('results.sealed')}</Text>
  );
}

function Standing({ post }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (post.status === 'closed') return <Badge icon="lock-closed" label={t('results.final')} />;
  if (isOffline) return <Badge tone="attention" icon="pause" label={t('results.paused')} />;
  return <Badge tone="success" icon="pulse" label={t('results.live')} />;
}

/**
 * A post's live figures. `children(tally)` follow them inside the card. Set `standsAlone` away from the post,
 * which otherwise tells of its audience, deadline and places.
 */
export function TallyCard({ post, standsAlone, children }) {
  const { t } = useTranslation();
  const query = useTallyQuery({ communityId: post.communityId, postId: post.id });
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
          {standsAlone && <PostFacts brief post={post} />}
          {standsAlone && post.type === 'recruitment' && (
            <Places capacity={post.capacity} applicants={tally.responders} />
          )}
          <Rate post={post} tally={tally} />
          {tally.sealed ? <Sealed post={post} /> : tally.options.length > 0 && <Chart tally={tally} />}
          {post.multiSelect && !tally.sealed && <Text variant="caption">{t('results.multiple')}</Text>}
          {post.anonymous && <Text variant="caption">{t('results.anonymous')}</Text>}
          {tally.invited > 0 && (
            <Text variant="caption">{t('results.invited', { count: tally.invited })}</Text>
          )}
          {children?.(tally)}
        </Card>
      )}
    </QueryState>
  );
}
