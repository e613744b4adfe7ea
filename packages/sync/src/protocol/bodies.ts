/** The two large messages, put together from records that are JSON already and so need not be read. */
import { concatBytes } from '@noble/hashes/utils.js';
import { PROTOCOL, type PullReply, type PushRequest } from './wire';

const encoder = new TextEncoder();

/** The start of an object, whose other fields are to follow. */
const opening = (fields: object): string => `${JSON.stringify(fields).slice(0, -1)},`;

export type PushBody = (seen: string | null) => Uint8Array;

/** In two steps, because the changes can be encoded while the reply that gives `seen` is still awaited. */
export function pushBody(changes: string[], resend: boolean): PushBody {
  const rest = encoder.encode(`"changes":[${changes.join()}]}`);
  return (seen) => {
    const fields: Omit<PushRequest, 'changes'> = { protocol: PROTOCOL, seen, ...(resend && { resend }) };
    return concatBytes(encoder.encode(opening(fields)), rest);
  };
}

export const pullBody = (fields: Omit<PullReply, 'records'>, records: string[]): Uint8Array<ArrayBuffer> =>
  encoder.encode(`${opening(fields)}"records":[${records.join()}]}`);
