import { Modal, Platform } from 'react-native';
import type { ModalComponent } from './types';

export const SystemModal: ModalComponent = ({ label, transparent, covered, onClose, children }) => (
  <Modal
    transparent={transparent}
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    // On a device the upper one is inside this one, and would be hidden with it.
    aria-hidden={covered && Platform.OS === 'web'}
    supportedOrientations={['portrait', 'landscape']}
    onRequestClose={onClose}
  >
    {children}
  </Modal>
);
