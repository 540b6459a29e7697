import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { SurfaceContext } from '../surface';

interface ModalWindowProps {
  label: string;
  /** Called for Android's Back button and for the Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent, edge-to-edge modal that confines the focus and screen readers. */
export function ModalWindow({ label, onRequestClose, children }: ModalWindowProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <SurfaceContext value="card">{children}</SurfaceContext>
    </Modal>
  );
}
