import { blocksOf, factsOf, samplesOf, type Certificate } from './certificate';

/** The results for other programs to read. It is made from the printed words, so it can hold nothing else. */
export function resultsJson(certificate: Certificate): string {
  const { title, number, verdict } = certificate;
  const said = (entries: [string, string | undefined][]): object =>
    Object.fromEntries(entries.filter(([, text]) => text));
  const signatures = blocksOf(certificate).flatMap((block) => (block.kind === 'signatures' ? block.signatures : []));
  return JSON.stringify({
    title,
    number: number ?? 'DRAFT',
    outcome: verdict.word,
    statement: verdict.statement,
    details: said(factsOf(certificate).map(({ id, value }) => [id, value])),
    samples: samplesOf(certificate).map(({ values, note }) => said([...Object.entries(values), ['note', note]])),
    signatures: signatures.map(({ role, name, signedAt }) => ({ role, name, signedAt })),
  });
}
