import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DirectoryFilters } from '../../../components/directory/DirectoryFilters';
import { DirectoryMenu } from '../../../components/directory/DirectoryMenu';
import { EntryRow, isCounted } from '../../../components/directory/EntryRow';
import { Uncounted } from '../../../components/directory/Uncounted';
import { useDirectoryView } from '../../../components/directory/useDirectoryView';
import { ChildSheet } from '../../../components/households/ChildSheet';
import { BulkActions } from '../../../components/members/BulkActions';
import { PersonSheet } from '../../../components/members/PersonSheet';
import { useDirectoryWording } from '../../../components/members/useMemberWording';
import { Button } from '../../../components/ui/Button';
import { PagedList } from '../../../components/ui/List';
import { Pills } from '../../../components/ui/Pills';
import { Screen } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { EmptyState } from '../../../components/ui/states';
import { Text } from '../../../components/ui/Text';
import { useCommunity } from '../../../context/CommunityContext';
import { itemsOf } from '../../../store/api';
import { useIsOffline } from '../../../store/connection';
import { useGroups } from '../../../store/groups';
import { useChildQuery } from '../../../store/households';
import { useLazyMemberIdsQuery } from '../../../store/members';

/** How many of the people listed get no posts. Each count is a way to them. */
function Unreached({ counts, onChange }) {
  const { t } = useTranslation();
  const shortcuts = [
    { name: 'paper', tone: 'amber', count: counts.byReach.paper, filter: { reach: 'paper' } },
    { name: 'invited', tone: 'accent', count: counts.byReach.invited, filter: { reach: 'invited' } },
    { name: 'declined', tone: 'neutral', count: counts.declined, filter: { status: 'declined' } },
  ].filter(({ count }) => count > 0);
  if (shortcuts.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {shortcuts.map(({ name, tone, count, filter }) => (
        <Button
          key={name}
          small
          variant="tinted"
          tone={tone}
          label={t(`directory.unreached.${name}`, { number: count })}
          onPress={() => onChange(filter)}
        />
      ))}
    </View>
  );
}

/** Reads the child afresh, since someone's change may take them out of the list behind the sheet. */
function ListedChildSheet({ listed, onClose }) {
  const { communityId } = useCommunity();
  const child = useChildQuery({ communityId, id: listed.id }).currentData ?? listed;
  return <ChildSheet child={child} showsHousehold onClose={onClose} />;
}

/** An entry that has no screen of its own: a child, or someone who is no longer counted. */
function EntrySheet({ list, entry, onClose }) {
  const { label: name } = useDirectoryWording()[list](entry);
  if (isCounted(entry)) return list === 'children' && <ListedChildSheet listed={entry} onClose={onClose} />;
  return (
    <Sheet title={name} onClose={onClose}>
      <Uncounted list={list} entry={entry} name={name} onRelisted={onClose} onErased={onClose} />
    </Sheet>
  );
}

export function Members({ route, navigation }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { groups } = useGroups(communityId);
  const isOffline = useIsOffline();
  const wording = useDirectoryWording();
  const [search, setSearch] = useState('');
  const view = useDirectoryView(route.params, search);
  const { lists, list, filter, query, total, counts, uses } = view;
  // Names by id, or null until selecting begins. It outlasts searches, so that people can be gathered from several.
  const [selected, setSelected] = useState(null);
  const [opened, setOpened] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const [fetchIds] = useLazyMemberIdsQuery();
  const isPeople = list === 'members';
  const liveGroupId = groups.find(({ id }) => id === filter.groupId)?.id;

  async function selectAll() {
    const request = { communityId, search, ...filter, status: 'active' };
    const { membershipIds, names } = await fetchIds(request).unwrap();
    const found = membershipIds.map((id, place) => [id, wording.nameOf({ displayName: names[place] })]);
    setSelected((earlier) => earlier && { ...Object.fromEntries(found), ...earlier });
  }

  function toggle(member) {
    setSelected(({ [member.id]: name, ...others }) =>
      name ? others : { ...others, [member.id]: wording.nameOf(member) },
    );
  }

  function choose(entry) {
    if (!isCounted(entry) || list === 'children') setOpened({ list, entry });
    else if (!isPeople) navigation.navigate('Household', { householdId: entry.id });
    else if (selected) toggle(entry);
    else navigation.navigate('Member', { membershipId: entry.id });
  }

  const header = total > 0 && (
    <View className="gap-1">
      <View className="min-h-target flex-row flex-wrap items-center justify-between pl-1">
        <Text variant="label" colour="neutral-ink">
          {t(list === 'households' ? 'households.count' : 'common.people', { count: total })}
        </Text>
        {selected ? (
          !filter.status && (
            <Button small variant="plain" label={t('members.selectAll')} onPress={selectAll} />
          )
        ) : (
          <Button
            small
            variant="plain"
            icon="mail"
            label={t('members.invite')}
            onPress={() => navigation.navigate('Invites')}
          />
        )}
      </View>
      {isPeople && view.isWhole && counts && <Unreached counts={counts} onChange={navigation.setParams} />}
    </View>
  );

  return (
    <Screen
      title={t('members.title')}
      scroll={false}
      actions={
        <View className="flex-row gap-2">
          {isPeople && (
            <Button
              small
              variant="tinted"
              label={t(selected ? 'members.stopSelecting' : 'members.select')}
              onPress={() => setSelected(selected ? null : {})}
            />
          )}
          {!selected && (
            <DirectoryMenu
              groupId={liveGroupId}
              onAddPerson={!uses.listed && (() => setIsAdding(true))}
              onHouseholds={
                !lists.includes('households') && (() => navigation.setParams({ list: 'households' }))
              }
            />
          )}
        </View>
      }
      toolbar={
        <>
          {lists.length > 1 && !selected && (
            <Pills
              wrap
              label={t('directory.show')}
              options={lists.map((value) => ({ value, label: t(`directory.lists.${value}`) }))}
              value={list}
              onChange={(chosen) => navigation.setParams({ list: chosen })}
            />
          )}
          <DirectoryFilters {...view} onSearch={setSearch} onChange={navigation.setParams} />
        </>
      }
      floatingAction={
        !selected &&
        isPeople &&
        uses.listed && {
          label: t('directory.addPerson'),
          onPress: () => setIsAdding(true),
          disabled: isOffline,
        }
      }
      footer={selected && <BulkActions names={selected} onDone={() => setSelected(null)} />}
    >
      <PagedList
        key={JSON.stringify([list, search, filter])}
        recycleItems
        query={query}
        header={header}
        renderItem={(entry) => (
          <EntryRow
            {...wording[list](entry)}
            entry={entry}
            checked={selected && isCounted(entry) ? entry.id in selected : undefined}
            onPress={() => choose(entry)}
          />
        )}
        empty={
          <EmptyState icon="search" title={t(`directory.noMatch.${list}`)} body={t('members.noMatchBody')} />
        }
      />
      {isAdding && <PersonSheet groupId={liveGroupId} onClose={() => setIsAdding(false)} />}
      {opened && (
        <EntrySheet
          list={opened.list}
          entry={itemsOf(query.currentData).find(({ id }) => id === opened.entry.id) ?? opened.entry}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
