import { contentHash, stageHash, type Job } from '../issue/hashes';
import { assessTest } from '../outcome/evaluate';
import { isSignature } from '../plan/ink';
import type { TestContent } from '../records/content';
import type { Signer, Stage } from '../records/kinds';
import type { Ink, Signature } from '../records/types';
import { childWrite, Refusal, type Actor, type Write } from '../records/writes';
import { requiredText } from './typed-text';

export interface SignatureForm {
  name: string;
  ink: Ink;
}

export function requiredInk(ink: Ink): Ink {
  if (!isSignature(ink)) throw new Refusal('Sign in the box. A dot is not a signature.', 'ink');
  return ink;
}

function signature(form: SignatureForm, hash: string, actor: Actor): Signature {
  const name = requiredText(form.name, 'name', "Type the signer's name.");
  return { name, ink: requiredInk(form.ink), signedAt: actor.now().toISOString(), hash };
}

export function signTest(content: TestContent, job: Job, signer: Signer, form: SignatureForm, actor: Actor): Write[] {
  return [childWrite(content.id, 'signature', signer, signature(form, contentHash(content, job), actor))];
}

/** Why a stage cannot be signed yet, if it cannot. A failed stage is signed like a passed one. */
function stageSigningBlock(content: TestContent, stage: Stage): string | undefined {
  const { results, gaps } = assessTest(content);
  return results.stages[stage - 1]?.locked ?? gaps.find(({ blocks, place }) => blocks && place.stage === stage)?.text;
}

export function signStage(content: TestContent, stage: Stage, form: SignatureForm, actor: Actor): Write[] {
  const block = stageSigningBlock(content, stage);
  if (block) throw new Refusal(block);
  return [childWrite(content.id, 'signOff', String(stage), signature(form, stageHash(content, stage), actor))];
}
