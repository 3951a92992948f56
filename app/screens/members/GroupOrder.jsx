import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Pressable } from '../../../components/ui/Pressable';
import { ChangedMeanwhile } from '../../../components/ui/recordForm';
import { Screen } from '../../../components/ui/Screen';
import { QueryState } from '../../../components/ui/states';
import { Text } from '../../../components/ui/Text';
import { useLeaveGuard } from '../../../components/ui/useLeaveGuard';
import { useCommunity } from '../../../context/CommunityContext';
import { useIsOffline } from '../../../store/connection';
import { useGroups, useOrderGroupsMutation } from '../../../store/groups';
import { showSuccess } from '../../../utils/toast';

const MARKS = {
  [-1]: { wording: 'groups.putAbove', icon: 'arrow-up' },
  0: { wording: 'groups.moving', filled: true },
  1: { wording: 'groups.putBelow', icon: 'arrow-down' },
};

/** `side` is -1 above the group being moved, 0 for that group, 1 below it, and null while none is. */
function OrderRow({ name, side, onPress }) {
  const { t } = useTranslation();
  const mark = MARKS[side];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`min-h-[54px] flex-row flex-wrap content-center items-center gap-x-3 rounded-2xl border-2 px-4 py-2 active:opacity-70 ${side === 0 ? 'border-accent bg-accent-tint' : 'border-line bg-page'}`}
    >
      <Text variant="strong" className="shrink grow basis-1/2">
        {name}
      </Text>
      {mark ? (
        <Badge tone="accent" icon={mark.icon} filled={mark.filled} label={t(mark.wording)} />
      ) : (
        <Icon name="swap-vertical" colour="quiet" />
      )}
    </Pressable>
  );
}

/** Any move takes two taps: the group, then its new place. */
export function GroupOrder({ navigation }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { groups, groupName, query } = useGroups(communityId);
  const isOffline = useIsOffline();
  const [orderGroups] = useOrderGroupsMutation();
  const [arranged, setArranged] = useState([]);
  // The saved order when the first move was made.
  const [startedFrom, setStartedFrom] = useState(null);
  const [movingId, setMovingId] = useState(null);
  const liveIds = groups.map((group) => group.id);
  const groupIds = [...new Set([...arranged, ...liveIds])].filter((id) => liveIds.includes(id));
  const isChanged = groupIds.some((id, place) => id !== liveIds[place]);
  const movingFrom = groupIds.indexOf(movingId);
  useLeaveGuard(isChanged);

  function moveTo(place) {
    const others = groupIds.filter((id) => id !== movingId);
    setArranged([...others.slice(0, place), movingId, ...others.slice(place)]);
    if (!isChanged) setStartedFrom(liveIds.join());
    setMovingId(null);
  }

  async function save() {
    await orderGroups({ communityId, groupIds, shownIds: liveIds }).unwrap();
    showSuccess(t('common.saved'));
    navigation.popTo('Groups');
  }

  return (
    <Screen
      title={t('groups.reorder')}
      footer={<Button label={t('common.save')} disabled={isOffline || !isChanged} onPress={save} />}
    >
      <ChangedMeanwhile
        changes={isChanged && startedFrom !== liveIds.join() && { groupIds: groups.map(({ name }) => name) }}
        fields={{
          groupIds: { label: t('directory.groupOrder'), word: (names) => names.join(t('common.separator')) },
        }}
      />
      <Text colour="neutral-ink">{t('groups.reorderHint')}</Text>
      <QueryState query={query}>
        {() => (
          <View className="gap-2">
            {groupIds.map((id, place) => (
              <OrderRow
                key={id}
                name={groupName(id)}
                side={movingFrom < 0 ? null : Math.sign(place - movingFrom)}
                onPress={() => (movingFrom < 0 ? setMovingId(id) : moveTo(place))}
              />
            ))}
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
