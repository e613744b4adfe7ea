import { shareAsync } from 'expo-sharing';
import { writeOutgoing } from './outgoing';
import type { ShareFile } from './types';

export const shareFile: ShareFile = async ({ name, mimeType, bytes }) => {
  await shareAsync(await writeOutgoing(name, bytes), { mimeType, dialogTitle: name });
};
