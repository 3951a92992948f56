import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isChoice } from '../../domain/questions';
import { percentOf } from '../../domain/responses';
import { Text } from '../ui/Text';
import { Bar } from './Bar';
import { Figure } from './Figure';
import { wordChosen, wordRespondents } from './wording';

function OptionCount({ post, option: { id, label, capacity, count }, counts }) {
  const { t } = useTranslation();
  if (post.type !== 'recruitment')
    return (
      <Figure label={label} value={wordChosen(t, post, count, counts.responders)}>
        <Bar percent={percentOf(count, counts.responders)} />
      </Figure>
    );
  // A leader's count is of their own groups, while the places are everyone's.
  const taken = counts.scope ? post.taken[id] : count;
  const places = t(capacity ? 'results.appliedOf' : 'results.applied', {
    context: post.answerPer,
    people: taken,
    capacity,
  });
  return (
    <Figure label={label} value={counts.scope ? t('results.ownAmong', { places, own: count }) : places}>
      {capacity ? <Bar percent={percentOf(taken, capacity)} /> : null}
    </Figure>
  );
}

/** One question of a tally, or of the `counts` shown to its audience. `children` follow its figures. */
export function QuestionCounts({ post, question, counts, children }) {
  const { t } = useTranslation();
  const { label, kind, options, answered, sum } = question;
  return (
    <View className="mt-1 gap-3 border-t border-line pt-4">
      {label ? <Text variant="strong">{label}</Text> : null}
      {options.map((option) => (
        <OptionCount key={option.id} post={post} option={option} counts={counts} />
      ))}
      {kind === 'multiple' && post.type !== 'recruitment' && (
        <Text variant="caption">{t('results.multiple')}</Text>
      )}
      {kind === 'number' && <Figure label={t('results.sum')} value={t('results.number', { sum })} />}
      {!isChoice(question) && (
        <Text variant="caption">
          {t('results.filledIn', { respondents: wordRespondents(t, post, answered) })}
        </Text>
      )}
      {children}
    </View>
  );
}
