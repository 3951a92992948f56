import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { LIMITS } from '../../domain/limits';
import { itemsOf } from '../../store/api';
import { useMembersInfiniteQuery } from '../../store/members';
import { useMemberWording } from '../members/useMemberWording';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ShortList } from '../ui/MovingRows';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { ShowMore } from '../ui/ShowMore';
import { QueryState } from '../ui/states';
import { Text } from '../ui/Text';
import { idsOf, withToggled } from './useNewYearDraft';

export function MemberChecklist({ search, filter, checkedIds, barredIds = [], hiddenIds = [], onToggle }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const wordingOf = useMemberWording();
  const query = useMembersInfiniteQuery({
    communityId,
    search,
    ...filter,
    limit: LIMITS.defaultPageSize,
  });
  return (
    <QueryState query={query}>
      {(data) => (
        <View className="gap-2">
          {itemsOf(data)
            .filter(({ id }) => !hiddenIds.includes(id))
            .map((member) => (
              <ChoiceRow
                key={member.id}
                multiple
                {...wordingOf(member)}
                checked={checkedIds.includes(member.id)}
                disabled={barredIds.includes(member.id)}
                onPress={() => onToggle(member)}
              />
            ))}
          {data.pages[0].total === 0 && <Text colour="quiet">{t('members.noMatchTitle')}</Text>}
          {query.hasNextPage && <ShowMore query={query} />}
        </View>
      )}
    </QueryState>
  );
}

/** Lists the people in `value`, and finds more by name. Those in `barred` cannot be chosen. */
export function ChosenPeople({ title, hint, filter, barred, value, onChange }) {
  const { t } = useTranslation();
  const wordingOf = useMemberWording();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');

  function close() {
    setIsOpen(false);
    setSearch('');
  }

  const toggle = (person) => onChange(withToggled(value, person));

  return (
    <Section title={title} hint={hint}>
      <ShortList ids={value.map(({ id }) => id)} className="gap-2">
        {value.map((person) => (
          <ChoiceRow key={person.id} multiple checked {...wordingOf(person)} onPress={() => toggle(person)} />
        ))}
      </ShortList>
      <Button
        variant="tinted"
        icon="search"
        label={t('newYear.choosePeople')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={close} footer={<Button label={t('common.done')} onPress={close} />}>
          <SearchField label={t('members.search')} onSearch={setSearch} />
          <MemberChecklist
            search={search}
            filter={filter}
            checkedIds={idsOf(value)}
            barredIds={idsOf(barred)}
            onToggle={toggle}
          />
        </Sheet>
      )}
    </Section>
  );
}
