import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { optionsOf } from '../../domain/questions';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Figure } from './Figure';
import { wordChosen, wordGroup, wordRespondents, wordShare } from './wording';

function Answers({ post, group: { responders, counts, sums } }) {
  const { t } = useTranslation();
  const optionIds = optionsOf(post.questions).map(({ id }) => id);
  // Just after an edit, the post may have an option or question that these figures lack.
  const chosen = (id) => wordChosen(t, post, counts[optionIds.indexOf(id)] ?? 0, responders);
  return post.questions
    .filter(({ kind }) => kind !== 'text')
    .map(({ id, label, kind, options }) => (
      <View key={id} className="gap-1">
        {label ? (
          <Text variant="label" colour="neutral-ink">
            {label}
          </Text>
        ) : null}
        {options.map((option) => (
          <Figure key={option.id} label={option.label} value={chosen(option.id)} />
        ))}
        {kind === 'number' && (
          <Figure label={t('results.sum')} value={t('results.number', { sum: sums[id] ?? 0 })} />
        )}
      </View>
    ));
}

/** One group's figures. `onShowWaiting` lists those of it who have not answered. */
export function GroupResult({ post, group, onShowWaiting }) {
  const { t } = useTranslation();
  const { responders, audienceSize, shared } = group;
  const name = wordGroup(t, post, group);
  const waiting = audienceSize - responders;
  return (
    <View testID="group-result" className="gap-2 rounded-2xl border-2 border-line bg-card px-4 py-3">
      <Figure variant="strong" label={name} value={wordShare(t, post, group)}>
        <ProgressBar tone="success" label={name} fraction={responders / audienceSize} />
      </Figure>
      {responders > 0 && <Answers post={post} group={group} />}
      {shared > 0 && (
        <View className="flex-row">
          <Badge
            tone="amber"
            icon="copy"
            label={t('results.shared', { respondents: wordRespondents(t, post, shared) })}
          />
        </View>
      )}
      {waiting > 0 && post.type !== 'recruitment' && (
        <Button
          small
          variant="plain"
          label={t('results.seeWaiting', { respondents: wordRespondents(t, post, waiting) })}
          onPress={onShowWaiting}
        />
      )}
    </View>
  );
}
