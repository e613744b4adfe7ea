import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { NewId, Sha256 } from './types';

export const newId: NewId = () => randomUUID();

export const sha256: Sha256 = async (bytes) =>
  bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)));
