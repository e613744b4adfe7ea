import type { CertificateFilter } from '@airtest/sync/api';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Column, Screen, SearchField, Segmented, useLayout } from '../../ui';
import { AttentionList } from './attention-list';
import { CertificateList } from './certificate-list';
import { ExportSheet } from './export-sheet';
import { Filters } from './filters';
import { useAttention } from './use-attention';

type View = 'certificates' | 'attention';

export function RecordsScreen(): ReactElement {
  const { sync } = useWorkspace();
  const { phone } = useLayout();
  const [view, setView] = useState<View>('certificates');
  const [filter, setFilter] = useState<CertificateFilter>({});
  const [exporting, setExporting] = useState(false);
  const attention = useAttention();
  const count = attention.data?.matters.length;
  const searching = view === 'certificates';
  const views = [
    { value: 'certificates', label: 'Certificates' },
    { value: 'attention', label: `${phone ? 'Attention' : 'Needs attention'}${count ? ` (${count})` : ''}` },
  ] as const;

  return (
    <Screen
      title="Records"
      width="wide"
      actions={
        searching && <Button icon="download" label="Export" variant="plain" onPress={() => setExporting(true)} />
      }
      toolbar={<Segmented<View> label="Show" hideLabel options={views} value={view} onChange={setView} />}
      onRefresh={() => sync.syncNow()}
    >
      {searching ? (
        <Column>
          <Column gap={8}>
            <SearchField
              label="Search certificates"
              placeholder="Number, client or site"
              value={filter.text ?? ''}
              onChangeText={(text) => setFilter({ ...filter, text })}
            />
            <Filters filter={filter} onChange={setFilter} />
          </Column>
          <CertificateList filter={filter} />
        </Column>
      ) : (
        <AttentionList attention={attention} />
      )}
      {exporting && <ExportSheet filter={filter} onClose={() => setExporting(false)} />}
    </Screen>
  );
}
