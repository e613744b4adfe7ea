import { Linking } from 'react-native';
import type { CameraPermissionHelp } from './types';

export { pickShots } from './shots';
export { Viewfinder } from './viewfinder';

export const cameraPermissionHelp: CameraPermissionHelp = {
  guidance: 'Open this device’s settings, choose Air Test and switch on Camera.',
  openSettings: () => Linking.openSettings(),
};
