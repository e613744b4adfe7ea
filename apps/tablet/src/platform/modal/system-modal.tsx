import { Modal } from 'react-native';
import type { ModalComponent } from './types';

export const SystemModal: ModalComponent = ({ label, transparent, covered, onClose, children }) => (
  <Modal
    transparent={transparent}
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    aria-hidden={covered}
    supportedOrientations={['portrait', 'landscape']}
    onRequestClose={onClose}
  >
    {children}
  </Modal>
);
