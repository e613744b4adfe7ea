import { bytesToHex } from '@noble/hashes/utils.js';
import type { NewId, Sha256 } from './types';

export const newId: NewId = () => crypto.randomUUID();

export const sha256: Sha256 = async (bytes) =>
  bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>)));
