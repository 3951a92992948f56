import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useUnreadMessageCount } from '../../store/chat';
import { useNoticeCountQuery } from '../../store/notices';
import { followArrowKey } from '../ui/focus';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

const TABS = [
  { name: 'Home', icon: 'home', idleIcon: 'home-outline', tone: 'accent' },
  { name: 'Chat', icon: 'chatbubbles', idleIcon: 'chatbubbles-outline', tone: 'purple' },
  { name: 'Contact', icon: 'paper-plane', idleIcon: 'paper-plane-outline', tone: 'success' },
  { name: 'Files', icon: 'folder', idleIcon: 'folder-outline', tone: 'amber' },
  { name: 'More', icon: 'grid', idleIcon: 'grid-outline', tone: 'neutral' },
];

const MOST_COUNTED = 99;

const inBrief = (count) => (count > MOST_COUNTED ? `${MOST_COUNTED}+` : count);

/** What is new behind each tab, by its name. */
function useCounts(openRoomId) {
  const { communityId, can } = useCommunity();
  const notices = useNoticeCountQuery({ communityId }, { skip: !can.reviewNotices });
  return { Chat: useUnreadMessageCount(communityId, openRoomId), Contact: notices.currentData?.count };
}

const Count = ({ count, inRail }) => (
  <View
    aria-hidden
    className={`min-w-[20px] items-center rounded-full border border-card bg-danger-fill px-1 ${inRail ? 'ml-auto' : 'absolute left-1/2 top-0 ml-1'}`}
  >
    <Text variant="tab" colour="inverse">
      {inBrief(count)}
    </Text>
  </View>
);

function Tabs({ activeName, openRoomId, onOpen, inRail, className }) {
  const { t } = useTranslation();
  const counts = useCounts(openRoomId);
  const shape = inRail ? 'flex-row gap-3 px-5' : 'min-w-target shrink grow justify-center px-1';
  return (
    <View role="tablist" aria-label={t('tabs.label')} className={className}>
      {TABS.map(({ name, icon, idleIcon, tone }) => {
        const active = name === activeName;
        const colour = active ? 'inverse' : 'neutral-ink';
        const [label, count] = [t(`tabs.${name}`), counts[name]];
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={count > 0 ? t('tabs.withNew', { label, number: inBrief(count) }) : undefined}
            aria-selected={active}
            onPress={() => onOpen(name)}
            onKeyDown={followArrowKey}
            className={`min-h-[50px] items-center rounded-[25px] py-1.5 active:opacity-70 ${shape} ${active ? `bg-${tone}-fill` : 'bg-transparent'}`}
          >
            <Icon name={active ? icon : idleIcon} size={21} colour={colour} />
            <Text
              variant={inRail ? 'strong' : 'tab'}
              colour={colour}
              className="max-w-full shrink text-center"
            >
              {label}
            </Text>
            {count > 0 && <Count count={count} inRail={inRail} />}
          </Pressable>
        );
      })}
    </View>
  );
}

export function TabBar({ state, navigation, insets }) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      className="absolute bottom-0 w-full max-w-[480px] self-center px-3"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      <Tabs
        activeName={state.routes[state.index].name}
        onOpen={(name) => navigation.navigate(name)}
        className="flex-row rounded-dialog border border-line bg-card p-1 shadow-lg"
      />
    </View>
  );
}

export function SideRail(props) {
  const { t } = useTranslation();
  const { community } = useCommunity();
  return (
    <View role="navigation" className="w-[250px] gap-6 border-r border-line bg-card px-4 py-6">
      <View className="gap-1 px-2">
        <Text variant="tag" colour="accent-ink">
          {t('app.name')}
        </Text>
        <Text variant="heading" numberOfLines={3}>
          {community.name}
        </Text>
      </View>
      <Tabs inRail className="gap-1" {...props} />
    </View>
  );
}
