import { buffer } from 'node:stream/consumers';
import { writeCsv, writeWorkbook } from '@airtest/sheets';
import { type Zippable, zipSync } from 'fflate';
import type { Deps } from '../deps';
import { readHistory, readNames } from './history';
import { readLineage } from './lineage';
import { ANSWERS, CALIBRATION, CERTIFICATES, HISTORY, SAMPLES, sheetOf } from './sheets';

/** A number comes from a device, so nothing in it is trusted to be part of a path. */
export const fileNameOf = (text: string): string => text.replace(/[^\w-]+/g, '_').slice(0, 100);

export const csvNameOf = ({ name }: { name: string }): string => `${name.toLowerCase().replaceAll(' ', '-')}.csv`;

/** A zip of every revision's PDF, with the counts and their working, the answers, the calibration and the history. */
export async function assessorsPack(
  deps: Deps,
  consultancyId: string,
  testId: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const { issued, history, appointmentId } = await deps.database.read(async (tx) => {
    const lineage = await readLineage(tx, consultancyId, testId);
    return { ...lineage, history: await readHistory(tx, consultancyId, lineage, await readNames(tx, consultancyId)) };
  });
  const sheets = [
    sheetOf(
      CERTIFICATES,
      issued.map(({ certificate }) => certificate),
    ),
    ...[SAMPLES, ANSWERS, CALIBRATION].map((table) => sheetOf(table, issued)),
    sheetOf(
      HISTORY,
      history.map((entry) => ({ ...entry, appointmentId })),
    ),
  ];

  const files: Zippable = { 'records.xlsx': await writeWorkbook(sheets) };
  for (const sheet of sheets) files[`csv/${csvNameOf(sheet)}`] = writeCsv(sheet);
  for (const { certificate, report } of issued) {
    const name = `revision-${certificate.revision}-${fileNameOf(certificate.number)}`;
    const key = `${consultancyId}/${report.pdf}`;
    if ((await deps.media.size(key)) === undefined)
      files[`${name}-MISSING.txt`] = Buffer.from(
        'This PDF has not reached the server. It is on the device that issued it.',
      );
    // A PDF is compressed already.
    else files[`${name}.pdf`] = [await buffer(await deps.media.open(key)), { level: 0 }];
  }
  return zipSync(files) as Uint8Array<ArrayBuffer>;
}
