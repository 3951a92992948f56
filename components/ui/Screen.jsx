import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { IconButton } from './Button';
import { useScreenFocus } from './focus';
import { FormScroll } from './FormScroll';
import { Heading } from './Heading';
import { Icon } from './Icon';
import { OfflineBanner } from './OfflineBanner';
import { COLUMN, Page } from './Page';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useAction } from './useAction';
import { useBottomClearance } from './useBottomClearance';
import { useTextScale } from './useTextScale';

/** Room under scrolling content for the floating button. */
export const END_SPACE = 88;
const NARROWEST_TITLE = 100;

/** Props for a scrolling view whose foot is covered: neither its last row nor a focused one stays underneath. */
export const roomAtEnd = (height) => ({
  style: { flex: 1, scrollPaddingBottom: height },
  contentContainerStyle: { paddingBottom: height },
});

function FloatingButton({ icon = 'add', label, onPress, disabled }) {
  const [run] = useAction(onPress);
  return (
    <View
      className={`${COLUMN} absolute z-10 items-end`}
      style={{ bottom: useBottomClearance() + 14 }}
      pointerEvents="box-none"
    >
      <Pressable
        role="button"
        disabled={disabled}
        onPress={() => run()}
        className={`min-h-[56px] max-w-full flex-row items-center gap-1.5 rounded-[20px] pl-4 pr-5 shadow-lg active:opacity-70 ${disabled ? 'bg-neutral' : 'bg-accent-fill'}`}
      >
        <Icon name={icon} size={24} colour="inverse" />
        <Text variant="strong" colour="inverse" className="shrink">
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
  const textScale = useTextScale();
  const isShown = useIsFocused();
  const page = useScreenFocus(isShown);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Page ref={page} inert={!isShown}>
      <View className={`${COLUMN} gap-3 py-3`}>
        <View className="flex-row flex-wrap items-center justify-end gap-3">
          {!isTab && !hideBack && (
            <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack ?? navigation.goBack} />
          )}
          <View className="flex-1" style={{ minWidth: NARROWEST_TITLE * Math.min(textScale, 2) }}>
            <Heading label={label ?? communityName ?? t('app.name')} title={title} typedTitle={typedTitle} />
          </View>
          {actions}
        </View>
        <OfflineBanner />
        {toolbar}
      </View>
      {/* Before the content, so that Tab and screen readers reach it without crossing an endless list. */}
      {floatingAction && <FloatingButton {...floatingAction} />}
      {scroll ? (
        <FormScroll {...roomAtEnd(footer ? 16 : clearance + END_SPACE)}>
          <View className={`${COLUMN} gap-5 pt-2`}>{children}</View>
        </FormScroll>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && (
        <View className="border-t border-line bg-page pt-3" style={{ paddingBottom: clearance + 12 }}>
          <View className={`${COLUMN} gap-2`}>{footer}</View>
        </View>
      )}
    </Page>
  );
}
