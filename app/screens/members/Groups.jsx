import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchivedGroupSheet } from '../../../components/groups/ArchivedGroupSheet';
import { GroupSheet } from '../../../components/groups/GroupSheet';
import { useDirectoryWording } from '../../../components/members/useMemberWording';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { List } from '../../../components/ui/List';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Pills } from '../../../components/ui/Pills';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, QueryState } from '../../../components/ui/states';
import { useDates } from '../../../components/ui/useDates';
import { useCommunity } from '../../../context/CommunityContext';
import { useIsOffline } from '../../../store/connection';
import { useGroups } from '../../../store/groups';

const NEW = 'new';

function GroupRow({ group, onPress }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const { listOf, nameOf } = useDirectoryWording();
  const kind = group.selfJoin
    ? { icon: 'people', tone: 'accent', detail: t('groups.open') }
    : { icon: 'lock-closed', tone: 'purple', detail: t('groups.assigned') };
  const look = group.archived
    ? { icon: 'archive', tone: 'neutral', detail: dateTime(group.archivedAt) }
    : kind;
  const leaders = listOf((group.leaders ?? []).map(nameOf));
  const detail = leaders ? `${look.detail}\n${t('leaders.named', { names: leaders })}` : look.detail;
  return (
    <MenuRow {...look} detail={detail} label={group.name} onPress={onPress}>
      <Badge label={t('common.people', { count: group.memberCount })} />
    </MenuRow>
  );
}

export function Groups({ navigation }) {
  const { t } = useTranslation();
  const { groups, archivedGroups: archived, query } = useGroups(useCommunity().communityId);
  const isOffline = useIsOffline();
  const [wantsArchived, setWantsArchived] = useState(false);
  const [openId, setOpenId] = useState(null);
  const showsArchived = wantsArchived && archived.length > 0;
  const open = query.currentData?.find((group) => group.id === openId);
  const OpenSheet = open?.archived ? ArchivedGroupSheet : GroupSheet;

  function create() {
    setWantsArchived(false);
    setOpenId(NEW);
  }

  return (
    <Screen
      title={t('groups.title')}
      scroll={false}
      actions={
        groups.length > 1 && (
          <Button
            small
            variant="tinted"
            label={t('groups.reorder')}
            onPress={() => navigation.navigate('GroupOrder')}
          />
        )
      }
      toolbar={
        archived.length > 0 && (
          <Pills
            label={t('groups.title')}
            options={[
              { value: false, label: t('groups.inUse', { number: groups.length }) },
              { value: true, label: t('groups.archived', { number: archived.length }) },
            ]}
            value={showsArchived}
            onChange={setWantsArchived}
          />
        )
      }
      floatingAction={{ label: t('groups.create'), onPress: create, disabled: isOffline }}
    >
      <List
        items={showsArchived ? archived : groups}
        renderItem={(group) => <GroupRow group={group} onPress={() => setOpenId(group.id)} />}
        footer={
          !showsArchived &&
          groups.length === 0 && (
            <QueryState query={query}>
              {() => <EmptyState icon="people" title={t('groups.emptyTitle')} body={t('groups.emptyBody')} />}
            </QueryState>
          )
        }
      />
      {openId && <OpenSheet group={open} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
