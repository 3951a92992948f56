import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../utils/toggled';
import { Button } from '../ui/Button';
import { ChoiceRow, Toggle } from '../ui/ChoiceRow';
import { List } from '../ui/List';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** A screen on which to choose who leaves, of those whom the roster does not have. */
export function MissingPeople({ missing, source, onReread, onClose }) {
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState(source.leaving ?? []);
  const [householdsLeave, setHouseholdsLeave] = useState(Boolean(source.householdsLeave));
  const ticked = new Set(leaving);
  // A file of one class says nothing of the other classes.
  const likely = missing.filter(({ isInRostersGroups }) => isInRostersGroups);
  const others = missing.filter(({ isInRostersGroups }) => !isInRostersGroups);

  function tickAll(wording, people) {
    const ids = new Set(people.map(({ id }) => id));
    const areTicked = people.every(({ id }) => ticked.has(id));
    const rest = leaving.filter((id) => !ids.has(id));
    return (
      <ChoiceRow
        multiple
        label={t(`roster.missing.${wording}`, { number: people.length })}
        checked={areTicked}
        onPress={() => setLeaving(areTicked ? rest : [...rest, ...ids])}
      />
    );
  }

  return (
    <Screen
      title={t('roster.missing.title', { count: missing.length })}
      scroll={false}
      onBack={onClose}
      footer={
        <Button
          label={t('roster.apply')}
          onPress={() => onReread({ leaving, householdsLeave }).then(onClose)}
        />
      }
    >
      <List
        items={[...likely, ...others]}
        header={
          <>
            <Text>{t('roster.missing.hint')}</Text>
            {missing.some(({ isChild }) => isChild) && (
              <Toggle
                label={t('roster.missing.householdsLeave')}
                detail={t('roster.missing.householdsLeaveDetail')}
                value={householdsLeave}
                onChange={setHouseholdsLeave}
              />
            )}
            {likely.length > 1 && others.length > 0 && tickAll('inGroups', likely)}
            {missing.length > 1 && tickAll('all', missing)}
          </>
        }
        renderItem={({ id, name, isChild, groups, family }) => (
          <ChoiceRow
            multiple
            tone="danger"
            label={isChild ? t('roster.child', { name }) : name || t('invites.nameless')}
            detail={[...groups, ...family].join(t('common.separator'))}
            checked={ticked.has(id)}
            onPress={() => setLeaving(toggled(leaving, id))}
          />
        )}
      />
    </Screen>
  );
}
