import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wordRespondent } from '../../domain/tally';
import { itemsOf } from '../../store/api';
import { useResultPeopleInfiniteQuery } from '../../store/results';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ExportButtons } from '../exports/ExportButtons';
import { RemindOthers } from './RemindOthers';
import { TallyCard } from './TallyCard';

const NAMES_SHOWN = 8;

function FirstNames({ post, list, title, total }) {
  const { t } = useTranslation();
  const { currentData } = useResultPeopleInfiniteQuery({
    communityId: post.communityId,
    postId: post.id,
    list,
    limit: NAMES_SHOWN,
  });
  const people = itemsOf(currentData);
  if (total === 0 || people.length === 0) return null;
  const names = people.map((person) => wordRespondent(t, person)).join(t('common.separator'));
  const more = total - people.length;
  return (
    <View className="gap-1 border-t border-line pt-3">
      <Text variant="label" colour="neutral-ink">
        {title}
      </Text>
      <Text>{more > 0 ? t('results.andMore', { names, more }) : names}</Text>
    </View>
  );
}

function People({ post, tally: { responders, audienceSize } }) {
  const { t } = useTranslation();
  const waiting = audienceSize - responders;
  return post.type === 'recruitment' ? (
    <FirstNames post={post} list="responses" title={t('results.views.applicants')} total={responders} />
  ) : (
    <FirstNames
      post={post}
      list="non-responders"
      title={t('results.waiting', { people: waiting })}
      total={waiting}
    />
  );
}

/** What administrators see of the results on the post itself. */
export function ResultsSummary({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!post.publishedAt || post.type === 'announcement') return null;
  return (
    <TallyCard post={post}>
      {(tally) => (
        <>
          {!post.anonymous && <People post={post} tally={tally} />}
          {tally.responders < tally.audienceSize && <RemindOthers post={post} />}
          {!tally.sealed && (
            <View className="gap-2 border-t border-line pt-4">
              <ExportButtons post={post} />
              {!post.anonymous && (
                <Button
                  small
                  variant="tinted"
                  icon="bar-chart"
                  label={t('results.open')}
                  onPress={() => navigation.navigate('Results', { postId: post.id })}
                />
              )}
            </View>
          )}
        </>
      )}
    </TallyCard>
  );
}
