import type { CameraPermissionHelp } from './types';

export { pickShots } from './shots.web';
export { Viewfinder } from './viewfinder.web';

export const cameraPermissionHelp: CameraPermissionHelp = {
  guidance: 'Open the browser’s settings for this site, beside the address, and allow Camera.',
};
