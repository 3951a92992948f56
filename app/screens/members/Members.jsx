import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BulkActions } from '../../../components/members/BulkActions';
import { MemberFilters } from '../../../components/members/MemberFilters';
import { MemberRow } from '../../../components/members/MemberRow';
import { useMemberWording } from '../../../components/members/useMemberWording';
import { Button } from '../../../components/ui/Button';
import { PagedList } from '../../../components/ui/List';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/states';
import { Text } from '../../../components/ui/Text';
import { useCommunity } from '../../../context/CommunityContext';
import { useLazyMemberIdsQuery, useMembersInfiniteQuery } from '../../../store/members';
import { toggled } from '../../../utils/toggled';

export function Members({ route, navigation }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const wordingOf = useMemberWording();
  const [search, setSearch] = useState('');
  // Null until selecting begins. It outlasts searches, so that people can be gathered from several.
  const [selectedIds, setSelectedIds] = useState(null);
  const filter = { communityId, search, role: route.params?.role, groupId: route.params?.groupId };
  const query = useMembersInfiniteQuery(filter);
  const [fetchIds] = useLazyMemberIdsQuery();
  const total = query.currentData?.pages[0].total;

  async function selectAll() {
    const { membershipIds } = await fetchIds(filter).unwrap();
    setSelectedIds((ids) => ids && [...new Set([...ids, ...membershipIds])]);
  }

  function choose({ id }) {
    if (selectedIds) setSelectedIds((ids) => toggled(ids, id));
    else navigation.navigate('Member', { membershipId: id });
  }

  return (
    <Screen
      title={t('members.title')}
      scroll={false}
      actions={
        <Button
          small
          variant="tinted"
          label={t(selectedIds ? 'members.stopSelecting' : 'members.select')}
          onPress={() => setSelectedIds(selectedIds ? null : [])}
        />
      }
      toolbar={<MemberFilters {...filter} onSearch={setSearch} onChange={navigation.setParams} />}
      footer={selectedIds && <BulkActions membershipIds={selectedIds} onDone={() => setSelectedIds(null)} />}
    >
      <PagedList
        key={JSON.stringify(filter)}
        recycleItems
        query={query}
        header={
          total > 0 && (
            <View className="min-h-target flex-row flex-wrap items-center justify-between pl-1">
              <Text variant="label" colour="neutral-ink">
                {t('common.people', { count: total })}
              </Text>
              {selectedIds ? (
                <Button small variant="plain" label={t('members.selectAll')} onPress={selectAll} />
              ) : (
                <Button
                  small
                  variant="plain"
                  icon="person-add"
                  label={t('members.invite')}
                  onPress={() => navigation.navigate('Invites')}
                />
              )}
            </View>
          )
        }
        renderItem={(member) => (
          <MemberRow
            {...wordingOf(member)}
            member={member}
            checked={selectedIds?.includes(member.id)}
            onPress={() => choose(member)}
          />
        )}
        empty={<EmptyState icon="search" title={t('members.noMatchTitle')} body={t('members.noMatchBody')} />}
      />
    </Screen>
  );
}
