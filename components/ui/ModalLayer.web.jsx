import { useEffect, useRef, useState } from 'react';
import { Modal } from 'react-native';
import { isForIme } from '../../utils/sendKey.web';
import { returnFocusTo } from './focus.web';

export function ModalLayer({ label, onClose, children }) {
  // Modal notes the opener too late when a field inside takes the focus at once.
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => returnFocusTo(opener), [opener]);

  // Modal closes as Escape comes up, also when the key only cancelled a kanji conversion.
  const wasForIme = useRef(false);
  return (
    <Modal
      transparent
      aria-label={label}
      onKeyDownCapture={({ nativeEvent }) => (wasForIme.current = isForIme(nativeEvent))}
      onRequestClose={() => wasForIme.current || onClose()}
    >
      {children}
    </Modal>
  );
}
