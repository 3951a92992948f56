import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { FormScroll } from './FormScroll';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useIsWide } from './useIsWide';

/** A panel for a short form or a set of options. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, hasUnsavedInput, footer, children }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const confirmDiscard = useConfirmDiscard();

  function close() {
    if (hasUnsavedInput) confirmDiscard().then((isSure) => isSure && onClose());
    else onClose();
  }

  // A link or the browser's Back can cover the sheet's screen.
  if (!useIsFocused()) return null;
  return (
    <Overlay label={title} onClose={close} atFoot={!isWide} maxWidth={640}>
      <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
        <Text role="heading" aria-level={2} variant="heading" className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={close} />
      </View>
      <FormScroll>
        <View className="gap-4 px-5 pb-5 pt-2">{children}</View>
      </FormScroll>
      {footer && <View className="gap-2 border-t border-line px-5 py-4">{footer}</View>}
    </Overlay>
  );
}
