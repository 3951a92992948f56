import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useIsWide } from '../ui/useIsWide';

const BRANCHES = [
  { name: 'news', icon: 'megaphone', tone: 'accent' },
  { name: 'surveys', icon: 'stats-chart', tone: 'purple' },
  { name: 'safety', icon: 'shield-checkmark', tone: 'success' },
  { name: 'chat', icon: 'chatbubbles', tone: 'amber' },
];

const HEIGHT_FOR_TREE_AND_FORM = 730;

const Stem = () => <View className="h-3 w-[2px] bg-line" />;

/** What the app does, drawn as the telephone tree that it replaces. */
function ContactTree() {
  const { t } = useTranslation();
  return (
    <View className="w-full items-center">
      <View className="h-16 w-16 items-center justify-center rounded-[22px] bg-accent-fill">
        <Icon name="people" size={34} colour="inverse" />
      </View>
      <Stem />
      <View className="h-[2px] w-3/4 bg-line" />
      <View className="w-full flex-row">
        {BRANCHES.map(({ name, icon, tone }) => (
          <View key={name} className="flex-1 items-center">
            <Stem />
            <View className={`mb-1 h-12 w-12 items-center justify-center rounded-2xl bg-${tone}-tint`}>
              <Icon name={icon} size={24} colour={`${tone}-ink`} />
            </View>
            <Text variant="tag" colour="neutral-ink" className="text-center">
              {t(`signIn.branches.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function Welcome() {
  const { t } = useTranslation();
  // Measured once, so that the form does not jump when the keyboard opens.
  const [height] = useState(useWindowDimensions().height);
  const hasRoom = useIsWide() || height >= HEIGHT_FOR_TREE_AND_FORM;
  return (
    <View className="w-full max-w-[400px] items-center gap-5">
      <Text variant="title" className="text-center">
        {t('signIn.tagline')}
      </Text>
      {hasRoom && <ContactTree />}
    </View>
  );
}
