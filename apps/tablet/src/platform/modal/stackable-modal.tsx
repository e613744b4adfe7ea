import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { SystemModal } from './system-modal';
import type { ModalComponent } from './types';

const InsideModal = createContext(false);

/**
 * Told to close a modal that is presenting another, iOS closes only the upper one, and the lower stays on screen, empty,
 * taking every touch. So only the first is presented, and any inside it are views laid over the window. Those would
 * cover a system picker, and so must not open one.
 */
export const StackableModal: ModalComponent = (props) =>
  use(InsideModal) ? (
    <FullWindowOverlay>
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true}>
        {props.children}
      </View>
    </FullWindowOverlay>
  ) : (
    <InsideModal value>
      <SystemModal {...props} />
    </InsideModal>
  );
