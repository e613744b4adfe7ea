/** What a box on a consultancy's own form can show. */
import { joined } from '@airtest/domain';
import { blocksOf, fact, factsOf, type Certificate, type Fact } from '../content/certificate';

/** The lists, each of which one box can hold whole. */
export const LISTS = { finding: 'Reasons for the outcome', deviation: 'Deviations', change: 'What changed' };

/** A value, with the ids of the facts that printing it takes off the continuation pages. */
export interface Field extends Fact {
  covers: string[];
}

export function fieldsOf(certificate: Certificate): Map<string, Field> {
  const { title, number, verdict, verifyUrl } = certificate;
  const facts = factsOf(certificate);
  const listed = (name: string): Fact[] => facts.filter(({ id }) => id.startsWith(`${name}:`));
  const single = [
    fact('title', 'Title', title),
    fact('number', 'Certificate number', number ?? 'DRAFT'),
    { ...fact('outcome', 'Outcome', verdict.word), raw: verdict.outcome, tone: verdict.outcome },
    fact('statement', 'What the outcome means', joined([verdict.statement, verdict.detail], ' ')),
    fact('verifyUrl', 'Verification address', verifyUrl),
    ...facts,
  ];
  const signers = blocksOf(certificate)
    .flatMap((block) => (block.kind === 'signatures' ? block.signatures : []))
    .flatMap(({ id, name, signedAt }) => [fact(`${id}:name`, 'Name', name), fact(`${id}:time`, 'Signed', signedAt)]);
  const lists = Object.entries(LISTS).map(([name, label]) => ({
    ...fact(
      `${name}s`,
      label,
      listed(name)
        .map(({ value }) => value)
        .join('\n'),
    ),
    covers: listed(name).map(({ id }) => id),
  }));
  const fields = [...[...single, ...signers].map((each) => ({ ...each, covers: [each.id] })), ...lists];
  return new Map(fields.map((field) => [field.id, field]));
}
