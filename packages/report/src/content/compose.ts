import { CERTIFICATE_TITLES, SECTION_IDS, SECTION_NAMES, type SectionId, type Snapshot } from '@airtest/domain';
import { answerBlocks, stageSummary } from './answers';
import type { Block, Certificate } from './certificate';
import { deviationBlocks, equipmentBlocks, photoBlocks, planBlocks, signatureBlocks } from './evidence';
import { amendmentBlocks, jobBlocks } from './job';
import { methodBlocks } from './method';
import { sampleBlocks } from './samples';
import { leadOf, verdictOf } from './verdict';
import { wearerBlocks } from './wearers';

const BLOCKS: Record<SectionId, (snapshot: Snapshot) => Block[]> = {
  job: jobBlocks,
  amendment: amendmentBlocks,
  answers: answerBlocks,
  results: (snapshot) => [...sampleBlocks(snapshot), ...wearerBlocks(snapshot)],
  equipment: equipmentBlocks,
  deviations: deviationBlocks,
  plan: planBlocks,
  photos: photoBlocks,
  method: methodBlocks,
  signatures: signatureBlocks,
};

const prose = (text: string | undefined): Block[] => (text ? [{ kind: 'prose', text }] : []);

export function compose(snapshot: Snapshot): Certificate {
  const { template, issue, revision, content } = snapshot;
  const { testType } = content.test;
  const house = template.kind === 'house' ? template : undefined;
  const listed = house?.sections ?? [];
  const order = new Set([...listed.map(({ id }) => id), ...SECTION_IDS]);
  return {
    title: house?.titles?.[testType] || CERTIFICATE_TITLES[testType],
    number: issue?.number,
    reference: issue ? `No. ${issue.number}${revision > 1 ? `, revision ${revision}` : ''}` : 'DRAFT',
    verifyUrl: issue?.verifyUrl,
    verdict: verdictOf(snapshot),
    lead: [...leadOf(snapshot), stageSummary(snapshot), ...prose(house?.opening)],
    sections: [...order].map((id) => ({
      id,
      title: listed.find((section) => section.id === id)?.title || SECTION_NAMES[id],
      blocks: [...(id === 'signatures' ? prose(house?.closing) : []), ...BLOCKS[id](snapshot)],
    })),
  };
}
