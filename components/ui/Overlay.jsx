import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Appear } from './Appear';
import { ModalLayer } from './ModalLayer';

/** A rounded panel over the dimmed page. Set `overSheets` when it may open above a sheet that is not its parent. */
export function Overlay({ label, onClose, atFoot, overSheets, maxWidth, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalLayer label={label} onClose={onClose} overSheets={overSheets}>
      <View className="absolute inset-0 bg-scrim" />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={{ flex: 1, alignItems: 'center', justifyContent: atFoot ? 'flex-end' : 'center' }}
      >
        <Appear
          style={{
            width: '100%',
            maxWidth,
            flexShrink: 1,
            padding: 12,
            marginTop: top,
            marginBottom: bottom,
          }}
        >
          <View className="shrink overflow-hidden rounded-dialog border border-neutral bg-page">
            {children}
          </View>
        </Appear>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}
