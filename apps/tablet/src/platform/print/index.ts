import { printAsync } from 'expo-print';
import { writeOutgoing } from '../share/outgoing';
import type { PrintPdf } from './types';

export const printPdf: PrintPdf = async ({ name, bytes }) => {
  try {
    await printAsync({ uri: await writeOutgoing(name, bytes) });
  } catch (error) {
    // iOS rejects when the dialogue is closed without printing.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
};
