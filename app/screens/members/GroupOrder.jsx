import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { QueryState } from '../../../components/ui/states';
import { Text } from '../../../components/ui/Text';
import { useLeaveGuard } from '../../../components/ui/useLeaveGuard';
import { useCommunity } from '../../../context/CommunityContext';
import { useIsOffline } from '../../../store/connection';
import { useGroups, useOrderGroupsMutation } from '../../../store/groups';
import { showSuccess } from '../../../utils/toast';

function OrderRow({ name, place, isLast, onMove }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5 rounded-2xl border-2 border-line bg-page py-1.5 pl-4 pr-1.5">
      <Text variant="strong" className="flex-1">
        {name}
      </Text>
      <IconButton
        icon="push-outline"
        label={t('groups.moveTop', { name })}
        disabled={place === 0}
        onPress={() => onMove(0)}
      />
      <IconButton
        icon="chevron-up"
        label={t('groups.moveUp', { name })}
        disabled={place === 0}
        onPress={() => onMove(place - 1)}
      />
      <IconButton
        icon="chevron-down"
        label={t('groups.moveDown', { name })}
        disabled={isLast}
        onPress={() => onMove(place + 1)}
      />
    </View>
  );
}

export function GroupOrder({ navigation }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { groups, groupName, query } = useGroups(communityId);
  const isOffline = useIsOffline();
  const [orderGroups] = useOrderGroupsMutation();
  const [arranged, setArranged] = useState([]);
  const liveIds = groups.map((group) => group.id);
  const groupIds = [...new Set([...arranged, ...liveIds])].filter((id) => liveIds.includes(id));
  const isChanged = groupIds.some((id, place) => id !== liveIds[place]);
  useLeaveGuard(isChanged);

  function move(groupId, place) {
    const others = groupIds.filter((id) => id !== groupId);
    setArranged([...others.slice(0, place), groupId, ...others.slice(place)]);
  }

  async function save() {
    await orderGroups({ communityId, groupIds }).unwrap();
    showSuccess(t('common.saved'));
    navigation.popTo('Groups');
  }

  return (
    <Screen
      title={t('groups.reorder')}
      footer={<Button label={t('common.save')} disabled={isOffline || !isChanged} onPress={save} />}
    >
      <QueryState query={query}>
        {() => (
          <View className="gap-2">
            {groupIds.map((id, place) => (
              <OrderRow
                key={id}
                name={groupName(id)}
                place={place}
                isLast={place === groupIds.length - 1}
                onMove={(to) => move(id, to)}
              />
            ))}
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
