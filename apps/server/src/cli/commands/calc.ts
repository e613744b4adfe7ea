import { METHOD_NAMES, METHODS, Refusal } from '@airtest/domain';
import { readCounts, resultOf } from '@airtest/sheets';
import { printJson, printTable, readSheetFile } from '../sheet-file';

export async function calc(file: string, options: { method: string; json?: boolean }): Promise<void> {
  const method = METHODS.find((known) => known.toLowerCase() === options.method.toLowerCase());
  if (!method) throw new Refusal(`"${options.method}" is not a method. Use ${METHODS.join(' or ')}.`);
  const results = (await readSheetFile(file, readCounts)).map((count) => resultOf(count, method));
  if (options.json)
    return printJson(results.map(({ reason, ...result }) => ({ ...result, volumeL: Number(result.volumeL) })));
  console.log(`${METHOD_NAMES[method]}. Concentrations are in f/ml.\n`);
  printTable(
    ['Sample', 'Volume (l)', 'Calculated', 'Limit', 'Reported', 'Verdict', 'Reason'],
    results.map(({ sample, volumeL, calculated, limit, reported, verdict, reason }) =>
      [sample, volumeL, calculated, limit, reported, verdict, reason].map((cell) => cell ?? ''),
    ),
  );
}
