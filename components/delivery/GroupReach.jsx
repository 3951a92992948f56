import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { Checkable } from '../ui/Checkable';
import { Icon } from '../ui/Icon';
import { ReadBar } from './ReadBar';

// More would push the people to telephone off a phone's screen.
const MOST_SHOWN_UNASKED = 3;

/** Each group's readers. Choosing a group narrows the list below, and choosing it again widens it. */
export function GroupReach({ groups, chosenId, onChoose }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (groups.length < 2) return null;
  const isUnfolded = showsAll || groups.length <= MOST_SHOWN_UNASKED;
  const shown = groups.filter(({ id }) => isUnfolded || id === chosenId);
  const unfold = !isUnfolded && (
    <Button
      small
      variant="tinted"
      icon="funnel-outline"
      label={t('followUp.allGroups', { total: groups.length })}
      onPress={() => setShowsAll(true)}
    />
  );
  if (shown.length === 0) return unfold;

  function choose(id) {
    setShowsAll(false);
    onChoose(id === chosenId ? undefined : id);
  }
  return (
    <Section title={t('followUp.byGroup')}>
      {shown.map(({ id, name, read, audienceSize }) => {
        const checked = id === chosenId;
        return (
          <Checkable
            key={id}
            role="checkbox"
            checked={checked}
            onPress={() => choose(id)}
            className={`min-h-target flex-row items-center gap-3 rounded-2xl border-2 px-4 pb-2.5 pt-1.5 active:opacity-70 ${checked ? 'border-accent bg-accent-tint' : 'border-line bg-page'}`}
          >
            <Icon
              name={checked ? 'funnel' : 'funnel-outline'}
              size={18}
              colour={checked ? 'accent-ink' : 'quiet'}
            />
            <View className="flex-1">
              <ReadBar label={name ?? t('followUp.noGroup')} read={read} audienceSize={audienceSize} />
            </View>
          </Checkable>
        );
      })}
      {unfold}
    </Section>
  );
}
