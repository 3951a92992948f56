import { useContext, useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { resumeToast } from '../../utils/toast';
import { AboveModalsContext } from './aboveModals';
import { Toasts } from './Toasts';

/** iOS refuses to present a modal while another is open or still closing, so this is drawn on the window itself. */
function WindowLayer({ children }) {
  useEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

const PresentedLayer = ({ label, onClose, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    aria-label={label}
    onRequestClose={onClose}
  >
    {children}
  </Modal>
);

/** It covers the root's toasts, so it shows its own, and hands the last one back as it closes. */
export function ModalLayer({ overSheets, children, ...props }) {
  const Layer = overSheets && Platform.OS === 'ios' ? WindowLayer : PresentedLayer;
  const above = useContext(AboveModalsContext);
  useEffect(() => resumeToast, []);
  return (
    <Layer {...props}>
      {children}
      {above}
      <Toasts />
    </Layer>
  );
}
