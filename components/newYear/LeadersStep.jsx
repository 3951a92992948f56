import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { existsNextYear } from '../../domain/newYear';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ChoiceRow } from '../ui/ChoiceRow';
import { MenuRow } from '../ui/MenuRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { MemberChecklist } from './ChosenPeople';
import { idsOf, withToggled } from './useNewYearDraft';

/** This year's leaders and those chosen come first; anyone else with an account is found by name. */
function LeadersSheet({ group, chosen, barredIds, onChange, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [atHand] = useState([...group.leaders, ...chosen.filter(({ id }) => !group.leaderIds.includes(id))]);
  const toggle = (person) => onChange(withToggled(chosen, person));
  return (
    <Sheet
      title={t('newYear.leadersOf', { name: group.name })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {atHand.map((person) => (
        <ChoiceRow
          key={person.id}
          multiple
          label={person.displayName || t('members.unnamed')}
          detail={group.leaderIds.includes(person.id) && t('newYear.leadsNow')}
          checked={idsOf(chosen).includes(person.id)}
          disabled={barredIds.includes(person.id)}
          onPress={() => toggle(person)}
        />
      ))}
      <SearchField label={t('members.search')} onSearch={setSearch} />
      <MemberChecklist
        search={search}
        filter={{ reach: 'account' }}
        checkedIds={idsOf(chosen)}
        barredIds={barredIds}
        hiddenIds={idsOf(atHand)}
        onToggle={toggle}
      />
    </Sheet>
  );
}

export function LeadersStep({ groups, draft, change }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);
  const leaverIds = idsOf(draft.leavers);
  const lasting = groups.filter(({ id }) => existsNextYear(draft, id));
  const nextLeadersOf = ({ id, leaders }) =>
    draft.leaders[id] ??
    (draft.archiveGroupIds.includes(id) ? [] : leaders.filter((leader) => !leaverIds.includes(leader.id)));
  const worded = (key, people) =>
    t(key, {
      names: people.map((person) => person.displayName).join(t('common.separator')) || t('newYear.none'),
    });
  return (
    <>
      <Callout text={t('newYear.leadersHint')} />
      <View className="gap-2">
        {lasting.map((group) => (
          <MenuRow
            key={group.id}
            label={group.name}
            detail={`${worded('newYear.leadersNow', group.leaders)}\n${worded('newYear.leadersNext', nextLeadersOf(group))}`}
            onPress={() => setOpened(group)}
          />
        ))}
      </View>
      {opened && (
        <LeadersSheet
          group={opened}
          chosen={nextLeadersOf(opened)}
          barredIds={leaverIds}
          onChange={(people) => change({ leaders: { ...draft.leaders, [opened.id]: people } })}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
