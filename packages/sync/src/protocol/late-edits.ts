import {
  contentWrites,
  digest,
  type Diagram,
  type Report,
  type SyncRecord,
  type Value,
  type Write,
} from '@airtest/domain';
import { isTestChildType } from './rules';

/** What a record says, as a certificate would see it. A cleared value says nothing, and nor does a plan's picture. */
function meaning({ type, data, deleted }: { type: string; data: object; deleted?: boolean }): string | undefined {
  if (deleted) return undefined;
  if (type === 'setup' || type === 'answer') return (data as Value).value || undefined;
  if (type !== 'diagram') return digest(data);
  const { background } = data as Diagram;
  return background && digest(background);
}

/** The records as a certificate has them. */
export function issuedRecords({ snapshot: { content } }: Report): Write[] {
  return [{ type: 'test', id: content.id, data: content.test }, ...contentWrites(content.id, content)];
}

/** Of one test's records, those that say something which none of its certificates does. A draft has none. */
export function lateEdits(records: SyncRecord[]): SyncRecord[] {
  const issued = records
    .filter(({ type }) => type === 'report')
    .map(({ data }) => new Map(issuedRecords(data as Report).map((write) => [write.id, meaning(write)])));
  if (issued.length === 0) return [];
  return records.filter((record) => {
    if (record.type === 'report' || !(record.type === 'test' || isTestChildType(record.type))) return false;
    const said = meaning(record);
    return issued.every((certificate) => certificate.get(record.id) !== said);
  });
}
