import { dayOf } from '@airtest/domain';
import { CSV_TYPE, WORKBOOK_TYPE } from '@airtest/sheets/media-types';
import type { CertificateFilter } from '@airtest/sync/api';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { shareFile } from '../../platform/share';
import { Button, Columns, Sheet, Text } from '../../ui';
import { queryOf } from './use-certificates';

export function ExportSheet({ filter, onClose }: { filter: CertificateFilter; onClose(): void }): ReactElement {
  const { api, actor } = useWorkspace();

  async function save(extension: string, mimeType: string): Promise<void> {
    const bytes = await api.bytes(`/api/certificates.${extension}?${queryOf(filter)}`);
    await shareFile({ name: `Certificates ${dayOf(actor.now())}.${extension}`, mimeType, bytes });
    onClose();
  }

  return (
    <Sheet
      title="Export"
      width="narrow"
      onClose={onClose}
      footer={
        <Columns min={140} gap={8}>
          <Button label="CSV" large onPress={() => save('csv', CSV_TYPE)} />
          <Button label="Excel" variant="primary" onPress={() => save('xlsx', WORKBOOK_TYPE)} />
        </Columns>
      }
    >
      <Text>
        Both list every certificate that matches the search. The Excel file also has their samples, counts and results.
      </Text>
    </Sheet>
  );
}
