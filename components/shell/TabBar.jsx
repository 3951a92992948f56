import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { followArrowKey } from '../ui/focus';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TABS = [
  { name: 'Home', icon: 'home', idleIcon: 'home-outline', tone: 'accent' },
  { name: 'Chat', icon: 'chatbubbles', idleIcon: 'chatbubbles-outline', tone: 'purple' },
  { name: 'Contact', icon: 'paper-plane', idleIcon: 'paper-plane-outline', tone: 'success' },
  { name: 'Files', icon: 'folder', idleIcon: 'folder-outline', tone: 'amber' },
  { name: 'More', icon: 'grid', idleIcon: 'grid-outline', tone: 'neutral' },
];

function Tabs({ activeName, onOpen, inRail, className }) {
  const { t } = useTranslation();
  const shape = inRail ? 'flex-row gap-3 px-5' : 'min-w-target shrink grow justify-center px-1';
  return (
    <View role="tablist" aria-label={t('tabs.label')} className={className}>
      {TABS.map(({ name, icon, idleIcon, tone }) => {
        const active = name === activeName;
        const colour = active ? 'inverse' : 'neutral-ink';
        return (
          <Pressable
            key={name}
            role="tab"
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
              {t(`tabs.${name}`)}
            </Text>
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
