import { dayOf, formatDay, formatInstant, joined, TEST_TYPE_NAMES, type Instant, type Snapshot } from '@airtest/domain';
import { fact, type Block } from './certificate';

/** `6 Jan 2027`, or the first and last days when there are several. */
function days(instants: (Instant | undefined)[]): string | undefined {
  const all = [...new Set(instants.filter((at) => at !== undefined).map(dayOf))].sort();
  return all.length > 1 ? `${formatDay(all[0]!)} to ${formatDay(all.at(-1)!)}` : all[0] && formatDay(all[0]);
}

const oneLine = (address = ''): string => address.trim().replace(/,?\s*\n\s*/g, ', ');

export function jobBlocks({
  job,
  content,
  results,
  issue,
  people,
  consultancy,
  accredited,
  signedBy,
}: Snapshot): Block[] {
  const { test, pumps, slides, signatures } = content;
  const sampled = results.samplesPrinted ? days(pumps.flatMap((pump) => [pump.startAt, pump.endAt])) : undefined;
  const countedOn = results.samplesPrinted ? days(slides.map((slide) => slide.countedAt)) : undefined;
  const signer = signedBy.includes('analyst') ? signatures.analyst?.name : undefined;
  const analysts = [...new Set([test.startedBy, ...Object.values(content.answeredBy).sort()])].flatMap(
    (id) => people[id] ?? [],
  );
  const { accreditationNo } = consultancy;
  const facts = [
    fact('site', 'Site', job.siteName),
    fact('siteAddress', 'Site address', oneLine(job.siteAddress)),
    fact('client', 'Client', job.client),
    fact('jobNumber', 'Job number', job.jobNumber),
    { ...fact('testType', 'Test', TEST_TYPE_NAMES[test.testType]), raw: test.testType },
    fact('previousAttempt', 'Follows the earlier attempt', test.previousAttempt?.number),
    fact('analyst', analysts.length > 1 ? 'Analysts' : 'Analyst', analysts.join(', ')),
    fact('sampledOn', sampled ? 'Date of sampling' : 'Date of inspection', sampled ?? formatDay(test.startedAt)),
    fact('countedOn', 'Date of counting', countedOn),
    fact('issuedOn', 'Date of issue', issue ? formatInstant(issue.issuedAt) : 'Not yet issued'),
    fact('authorisedBy', 'Authorised by', signer ?? (issue ? people[issue.issuedBy] : 'Not yet signed')),
    fact('consultancy', 'Issued by', consultancy.name),
    fact('consultancyAddress', 'Address of issuer', oneLine(consultancy.address)),
    fact('contact', 'Contact', joined([consultancy.phone, consultancy.email])),
    fact(
      'accreditation',
      'Accreditation no.',
      accreditationNo && (accredited ? accreditationNo : `${accreditationNo} (not claimed for this test)`),
    ),
  ];
  return [{ kind: 'grid', facts }];
}

export function amendmentBlocks({ amendment, revision }: Snapshot): Block[] {
  if (!amendment) return [];
  const replaced = amendment.replaces.map(({ number }) => number).join(' and ');
  const changes = amendment.changes.length > 0 ? amendment.changes : ['No recorded value was changed.'];
  return [
    {
      kind: 'notes',
      facts: [
        fact('revision', 'Revision', `${revision}, in place of ${replaced}`),
        fact('amendmentReason', 'Reason for amendment', amendment.reason),
      ],
    },
    { kind: 'subheading', text: 'What changed', minor: true },
    { kind: 'list', facts: changes.map((change, i) => fact(`change:${i}`, '', change)) },
  ];
}
