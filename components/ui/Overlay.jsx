import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { resumeToast } from '../../utils/toast';
import { Appear } from './Appear';
import { Toasts } from './Toasts';

/** A phone's modal covers the root's toasts, so it shows its own, and hands the last one back as it closes. */
function ModalToasts() {
  useEffect(() => resumeToast, []);
  return <Toasts />;
}

/** A rounded panel over the dimmed page. */
export function Overlay({ label, onClose, atFoot, maxWidth, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <View className="absolute inset-0 bg-scrim" />
      <KeyboardAvoidingView
        behavior="padding"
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
          <View className="shrink overflow-hidden rounded-dialog border border-line bg-page">{children}</View>
        </Appear>
      </KeyboardAvoidingView>
      {Platform.OS !== 'web' && <ModalToasts />}
    </Modal>
  );
}
