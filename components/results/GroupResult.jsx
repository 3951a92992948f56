import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { optionsOf } from '../../domain/questions';
import { Badge } from '../ui/Badge';
import { ProgressBar } from '../ui/ProgressBar';
import { Figure } from './Figure';
import { wordChosen, wordShare } from './wording';

/** One group's figures. A `group` without a name holds those who are in none of the others. */
export function GroupResult({ post, group }) {
  const { t } = useTranslation();
  const { responders, audienceSize, counts, shared } = group;
  const name = group.name ?? t(post.audienceAll ? 'results.noGroup' : 'results.otherGroups');
  return (
    <View testID="group-result" className="gap-2 rounded-2xl border-2 border-line bg-card px-4 py-3">
      <Figure variant="strong" label={name} value={wordShare(t, group)}>
        <ProgressBar tone="success" label={name} fraction={responders / audienceSize} />
      </Figure>
      {responders > 0 &&
        optionsOf(post.questions).map(({ id, label }, place) => (
          <Figure key={id} label={label} value={wordChosen(t, counts[place], responders)} />
        ))}
      {shared > 0 && (
        <View className="flex-row">
          <Badge tone="amber" icon="copy" label={t('results.shared', { people: shared })} />
        </View>
      )}
    </View>
  );
}
