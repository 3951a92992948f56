import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasResults } from '../../domain/responses';
import { wordRespondent } from '../../domain/tally';
import { itemsOf } from '../../store/api';
import { targetOf, useResultPeopleInfiniteQuery } from '../../store/results';
import { ExportButtons } from '../exports/ExportButtons';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { RemindOthers } from './RemindOthers';
import { TallyCard } from './TallyCard';
import { wordRespondents } from './wording';

const NAMES_SHOWN = 8;

function FirstNames({ post, view, title, total, tone = 'neutral' }) {
  const { t } = useTranslation();
  const { currentData } = useResultPeopleInfiniteQuery(
    { ...targetOf(post), ...view, limit: NAMES_SHOWN },
    { skip: total === 0 },
  );
  const people = itemsOf(currentData);
  if (total === 0 || people.length === 0) return null;
  const names = people.map((person) => wordRespondent(t, person)).join(t('common.separator'));
  const more = total - people.length;
  return (
    <View className="gap-1 border-t border-line pt-3">
      <Text variant="label" colour={`${tone}-ink`}>
        {t(title, { respondents: wordRespondents(t, post, total) })}
      </Text>
      <Text>{more > 0 ? t('results.andMore', { names, more, context: post.answerPer }) : names}</Text>
    </View>
  );
}

function People({ post, tally: { responders, audienceSize, needHelp } }) {
  if (post.type === 'recruitment')
    return (
      <FirstNames
        post={post}
        view={{ list: 'responses' }}
        title="results.views.applicants"
        total={responders}
      />
    );
  return (
    <>
      <FirstNames
        post={post}
        view={{ list: 'responses', needsHelp: true }}
        title="safetyCheck.needHelpCount"
        tone="danger"
        total={needHelp}
      />
      <FirstNames
        post={post}
        view={{ list: 'non-responders' }}
        title="results.waiting"
        total={audienceSize - responders}
      />
    </>
  );
}

/** What those who follow a post up see of the results on the post itself. */
export function ResultsSummary({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!hasResults(post)) return null;
  const open = (show) => navigation.navigate('Results', { postId: post.id, ...(show && { show }) });
  return (
    <TallyCard post={post}>
      {(tally) => (
        <>
          {!post.anonymous && <People post={post} tally={tally} />}
          {tally.responders < tally.audienceSize && <RemindOthers post={post} />}
          {post.status === 'open' && tally.withoutAccount.waiting > 0 && (
            <Button
              small
              variant="tinted"
              tone="attention"
              icon="call"
              label={t('followUp.needPaper', {
                respondents: wordRespondents(t, post, tally.withoutAccount.waiting),
              })}
              onPress={() => open('paper')}
            />
          )}
          {!tally.sealed && (
            <View className="gap-2 border-t border-line pt-4">
              <ExportButtons post={post} />
              {!post.anonymous && (
                <Button
                  small
                  variant="tinted"
                  icon="bar-chart"
                  label={t('results.open')}
                  onPress={() => open()}
                />
              )}
            </View>
          )}
        </>
      )}
    </TallyCard>
  );
}
