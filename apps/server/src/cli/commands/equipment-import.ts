import { dayOf, importSummary, type Equipment } from '@airtest/domain';
import { readEquipment } from '@airtest/sheets';
import { printJson, printTable, readSheetFile } from '../sheet-file';

interface Options {
  dryRun?: boolean;
  json?: boolean;
  consultancy?: string;
}

async function save(items: Equipment[], consultancy: string | undefined): Promise<string> {
  // Loaded here so that a dry run opens no database.
  const [{ withDeps }, { importEquipment }] = await Promise.all([
    import('../with-deps'),
    import('../../equipment/import'),
  ]);
  const plan = await withDeps((deps) => importEquipment(deps, items, consultancy));
  const older = plan.rows.filter(({ change }) => change === 'older').map(({ item }) => item.ref);
  const kept = older.length > 0 ? ` The register has a later calibration for ${older.join(', ')}.` : '';
  return `Imported: ${importSummary(plan)}.${kept}`;
}

export async function equipmentImport(file: string, { dryRun, json, consultancy }: Options): Promise<void> {
  const items = await readSheetFile(file, (bytes) => readEquipment(bytes, dayOf(new Date())));
  const summary = dryRun ? 'Every row can be imported. Nothing was saved.' : await save(items, consultancy);
  if (json) {
    printJson(items.map(({ ref, kind, value = null, calibratedUntil }) => ({ ref, kind, value, calibratedUntil })));
    if (!dryRun) console.error(summary);
    return;
  }
  printTable(
    ['Ref', 'Kind', 'Value', 'Calibrated until'],
    items.map(({ ref, kind, value = '', calibratedUntil }) => [ref, kind, value, calibratedUntil]),
  );
  console.log(`\n${summary}`);
}
