import type { Equipment } from '@airtest/domain';
import { shareFile } from '../../platform/share';

/** With no items it is the blank sheet that an import starts from. */
export async function shareRegister(items: Equipment[]): Promise<void> {
  const { equipmentSheet, WORKBOOK_TYPE, writeWorkbook } = await import('@airtest/sheets');
  const bytes = await writeWorkbook([equipmentSheet(items)]);
  await shareFile({ name: 'Equipment.xlsx', mimeType: WORKBOOK_TYPE, bytes });
}
