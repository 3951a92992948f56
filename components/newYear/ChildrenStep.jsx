import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { destinationOf, existsNextYear } from '../../domain/newYear';
import { Section } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { MenuRow } from '../ui/MenuRow';
import { Pills } from '../ui/Pills';
import { Sheet } from '../ui/Sheet';
import { hasChildren } from './useNewYearDraft';

export function ChildrenStep({ groups, draft, plan, change }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);
  const moving = groups
    .filter((group) => hasChildren(group) && !(draft.awaitsRoster && group.isClass))
    .filter(({ id }) => plan.archiveGroupIds.includes(id) && !plan.leaverGroupIds.includes(id));
  const destinations = [
    ...groups
      .filter(({ id }) => existsNextYear(plan, id))
      .map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('newYear.nowhere') },
  ];
  const destinationName = (group) =>
    destinations.find(({ value }) => value === destinationOf(plan, group))?.label ?? t('newYear.nowhere');

  function choose(group, toGroupId) {
    change({ moves: { ...draft.moves, [group.id]: toGroupId } });
    setOpened(null);
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('newYear.howChildrenMove')} className="gap-2">
        <ChoiceRow
          label={t('newYear.moveUp')}
          detail={t('newYear.moveUpDetail')}
          checked={!draft.awaitsRoster}
          onPress={() => change({ awaitsRoster: false })}
        />
        <ChoiceRow
          label={t('newYear.importRoster')}
          detail={t('newYear.importRosterDetail')}
          checked={draft.awaitsRoster}
          onPress={() => change({ awaitsRoster: true })}
        />
      </View>
      {moving.length > 0 && (
        <Section title={t('newYear.destinations')}>
          {moving.map((group) => (
            <MenuRow
              key={group.id}
              label={t('newYear.move', { from: group.name, to: destinationName(group) })}
              detail={t('newYear.childCount', { count: group.childCount })}
              onPress={() => setOpened(group)}
            />
          ))}
        </Section>
      )}
      {opened && (
        <Sheet title={t('newYear.destinationOf', { name: opened.name })} onClose={() => setOpened(null)}>
          <Pills
            wrap
            label={t('newYear.destinations')}
            options={destinations}
            value={destinationOf(plan, opened)}
            onChange={(toGroupId) => choose(opened, toGroupId)}
          />
        </Sheet>
      )}
    </>
  );
}
