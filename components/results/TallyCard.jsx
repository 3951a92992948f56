import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { percentOf } from '../../domain/responses';
import { useTallyQuery } from '../../store/results';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { QueryState } from '../ui/states';
import { Text } from '../ui/Text';
import { Bar } from './Bar';
import { Figure } from './Figure';
import { Places } from './Places';
import { wordChosen, wordShare } from './wording';

function Chart({ tally }) {
  const { t } = useTranslation();
  const { responders, audienceSize, options } = tally;
  return (
    <View className="gap-4">
      <Figure variant="strong" label={t('results.rate')} value={wordShare(t, tally)}>
        <ProgressBar tone="success" label={t('results.rate')} fraction={responders / audienceSize} />
      </Figure>
      <View className="h-px bg-line" />
      {options.map(({ id, label, count }) => (
        <Figure key={id} label={label} value={wordChosen(t, count, responders)}>
          <Bar percent={percentOf(count, responders)} />
        </Figure>
      ))}
    </View>
  );
}

/** A post's live figures. `children(tally)` follow them inside the card. */
export function TallyCard({ post, children }) {
  const { t } = useTranslation();
  const query = useTallyQuery({ communityId: post.communityId, postId: post.id });
  return (
    <QueryState query={query}>
      {(tally) => (
        <Card strip="accent">
          <View className="flex-row items-center justify-between gap-2">
            <Text role="heading" aria-level={2} variant="heading">
              {t('results.title')}
            </Text>
            {post.status === 'open' ? (
              <Badge tone="success" icon="pulse" label={t('results.live')} />
            ) : (
              <Badge icon="lock-closed" label={t('results.final')} />
            )}
          </View>
          {post.type === 'recruitment' ? (
            <Places capacity={post.capacity} applicants={tally.responders} />
          ) : (
            <Chart tally={tally} />
          )}
          {post.multiSelect && <Text variant="caption">{t('results.multiple')}</Text>}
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
