import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { IconButton } from './Button';
import { Heading } from './Heading';
import { Icon } from './Icon';
import { OfflineBanner } from './OfflineBanner';
import { COLUMN, Page } from './Page';
import { Text } from './Text';
import { useAction } from './useAction';
import { useBottomClearance } from './useBottomClearance';

/** Room under scrolling content for the floating button. */
export const END_SPACE = 88;

function FloatingButton({ icon = 'add', label, onPress, disabled }) {
  const [run] = useAction(onPress);
  return (
    <View
      className={`${COLUMN} absolute items-end`}
      style={{ bottom: useBottomClearance() + 14 }}
      pointerEvents="box-none"
    >
      <Pressable
        role="button"
        disabled={disabled}
        onPress={() => run()}
        className={`min-h-[56px] flex-row items-center gap-1.5 rounded-[20px] pl-4 pr-5 shadow-lg active:opacity-70 ${disabled ? 'bg-neutral' : 'bg-accent-fill'}`}
      >
        <Icon name={icon} size={24} colour="inverse" />
        <Text variant="strong" colour="inverse">
          {label}
        </Text>
      </Pressable>
    </View>
  );
}

/**
 * A screen's frame. `actions` sit beside the heading, `toolbar` stays under it, `footer` stays at the foot,
 * and `floatingAction` is `{label, icon, onPress, disabled}`. Set `scroll={false}` around a `PagedList`.
 */
export function Screen({
  title,
  typedTitle,
  label,
  onBack,
  hideBack,
  actions,
  toolbar,
  footer,
  floatingAction,
  scroll = true,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const communityName = useCommunity()?.community.name;
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance = useBottomClearance();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Page>
      <View className={`${COLUMN} gap-3 py-3`}>
        <View className="flex-row items-center gap-3">
          {!isTab && !hideBack && (
            <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack ?? navigation.goBack} />
          )}
          <View className="flex-1">
            <Heading label={label ?? communityName ?? t('app.name')} title={title} typedTitle={typedTitle} />
          </View>
          {actions}
        </View>
        <OfflineBanner />
        {toolbar}
      </View>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: footer ? 16 : clearance + END_SPACE }}
        >
          <View className={`${COLUMN} gap-5 pt-2`}>{children}</View>
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && (
        <View className="border-t border-line bg-page pt-3" style={{ paddingBottom: clearance + 12 }}>
          <View className={`${COLUMN} gap-2`}>{footer}</View>
        </View>
      )}
      {floatingAction && <FloatingButton {...floatingAction} />}
    </Page>
  );
}
