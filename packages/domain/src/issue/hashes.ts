/** What a signature covers. Stored signatures hold these hashes, so changing one un-signs every open test. */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringify from 'safe-stable-stringify';
import { cached } from '../cached';
import { stageOf } from '../questions/answers';
import type { TestContent } from '../records/content';
import { SIGNERS, type Signer, type Stage } from '../records/kinds';
import type { Appointment } from '../records/types';

export type Job = Pick<Appointment, 'siteName' | 'siteAddress' | 'client'>;

/** The SHA-256 of a value's JSON, whatever the order of its keys. */
export const digest = cached((value: object): string => bytesToHex(sha256(utf8ToBytes(stringify(value) ?? ''))));

const listDigest = cached((list: object[]): string => digest(list.map((item) => digest(item))));

/** The evidence of one stage: its answers, and for the air test the set-up, pumps and slides. */
export function stageHash({ questionSet, answers, setup, pumps, slides }: TestContent, stage: Stage): string {
  const own = questionSet.questions.filter((question) => stageOf(question) === stage && answers[question.id]);
  const air = stage === 3 ? [digest(setup), listDigest(pumps), listDigest(slides)] : [];
  return digest([stage, own.map(({ id }) => [id, answers[id]]), air]);
}

/**
 * Everything that a signer sees. It leaves out the test's id, so that a client's signature survives an amendment that
 * changes nothing they signed for, and accepted warnings, which are settled after the client has left.
 */
export function contentHash(content: TestContent, { siteName, siteAddress, client }: Job): string {
  const { test, setup, answers, pumps, slides, wearers, corrections, photos, shapes, diagram, signOffs } = content;
  return digest([
    [siteName, siteAddress, client, test.testType, test.questionSetId, test.method, test.eightyPercentRule],
    [setup, answers, signOffs].map((part) => digest(part)),
    [pumps, slides, wearers, corrections, photos, shapes].map((list) => listDigest(list)),
    diagram.background?.file ?? '',
  ]);
}

export type SignatureState = 'unsigned' | 'signed' | 'stale';

export function signatureState(content: TestContent, job: Job, signer: Signer): SignatureState {
  const signature = content.signatures[signer];
  if (!signature) return 'unsigned';
  return signature.hash === contentHash(content, job) ? 'signed' : 'stale';
}

export const signedBy = (content: TestContent, job: Job): Signer[] =>
  SIGNERS.filter((signer) => signatureState(content, job, signer) === 'signed');
