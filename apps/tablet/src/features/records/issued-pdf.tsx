import { MissingFile } from '@airtest/sync';
import type { Revision } from '@airtest/sync/api';
import type { ReactElement } from 'react';
import { printPdf } from '../../platform/print';
import { shareFile } from '../../platform/share';
import { Button, Column, Empty, Inline, Loaded, Text } from '../../ui';
import { PdfViewer, usePdf } from '../certificate';

/** The very file that was issued, from this device or else the server. */
export function IssuedPdf({ revision: { number, pdf, standing } }: { revision: Revision }): ReactElement {
  const file = usePdf(pdf);
  const name = `${number}.pdf`;
  if (file.error instanceof MissingFile)
    return (
      <Empty
        icon="offline"
        title="The PDF has not reached the server"
        message="It is sent when the device that issued it next syncs."
      >
        <Button label="Try again" onPress={() => file.refetch()} />
      </Empty>
    );
  return (
    <Loaded query={file}>
      {(bytes) => (
        <Column grow gap={4}>
          <Inline gap={4}>
            <Column grow>
              <Text variant="label" color="muted">
                {standing === 'replaced' ? `${number} (replaced)` : number}
              </Text>
            </Column>
            <Button icon="print" label="Print" variant="plain" onPress={() => printPdf({ name, bytes })} />
            <Button
              icon="share"
              label="Share"
              variant="plain"
              onPress={() => shareFile({ name, mimeType: 'application/pdf', bytes })}
            />
          </Inline>
          <PdfViewer bytes={bytes} label={`Certificate ${number}`} />
        </Column>
      )}
    </Loaded>
  );
}
