import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Checkable } from '../ui/Checkable';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { ReadBar } from './ReadBar';

/**
 * Each group's readers, in a sheet so that they never push the people to telephone off a phone's screen.
 * Choosing a group narrows the list, and choosing it again widens it. Other props go to the `Button`.
 */
export function GroupReach({ post, groups, chosenId, onChoose, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = groups.find(({ id }) => id === chosenId);
  const nameOf = ({ name }) => name ?? t('followUp.noGroup');
  if (groups.length < 2 && !chosen) return null;

  function choose(id) {
    setIsOpen(false);
    onChoose(id === chosenId ? undefined : id);
  }
  return (
    <>
      <Button
        {...props}
        {...(chosen && { variant: 'filled', tone: 'accent' })}
        icon={chosen ? 'funnel' : 'funnel-outline'}
        label={chosen ? nameOf(chosen) : t('results.views.groups')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('followUp.byGroup')} onClose={() => setIsOpen(false)}>
          {groups.map((group) => {
            const checked = group === chosen;
            return (
              <Checkable
                key={group.id}
                role="checkbox"
                checked={checked}
                onPress={() => choose(group.id)}
                className={`min-h-target flex-row items-center gap-3 rounded-2xl border-2 px-4 pb-2.5 pt-1.5 active:opacity-70 ${checked ? 'border-accent bg-accent-tint' : 'border-line bg-page'}`}
              >
                <Icon
                  name={checked ? 'funnel' : 'funnel-outline'}
                  size={18}
                  colour={checked ? 'accent-ink' : 'quiet'}
                />
                <View className="flex-1">
                  <ReadBar
                    post={post}
                    label={nameOf(group)}
                    read={group.read}
                    audienceSize={group.audienceSize}
                  />
                </View>
              </Checkable>
            );
          })}
        </Sheet>
      )}
    </>
  );
}
