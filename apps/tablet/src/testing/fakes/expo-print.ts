import { Platform } from 'react-native';
import { device } from '../device';
import { File } from './expo-file-system';

export async function printAsync({ uri }: { uri: string }) {
  const bytes = await new File(uri).bytes();
  if (!device.cancelPrinting) device.printed.push(bytes);
  else if (Platform.OS === 'ios')
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
}
