import { TEST_TYPE_NAMES, type Template, type TestType } from '@airtest/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Column, optionsOf, Segmented, Select, useLayout } from '../../ui';
import { Preview } from './preview';

const SIDE_BY_SIDE_FROM_PX = 1000;
const VIEWS = optionsOf({ settings: 'Settings', preview: 'Preview' });

export const useSideBySide = (): boolean => useLayout().width >= SIDE_BY_SIDE_FROM_PX;

/** A scrolling pane of settings. Hidden, it keeps what was typed in it. */
export function Panel({
  beside,
  hidden,
  children,
}: {
  beside: boolean;
  hidden?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      style={[beside ? styles.beside : styles.fill, hidden && styles.hidden]}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

interface WithPreviewProps {
  templateOf(testType: TestType): Template;
  children: ReactNode;
}

/** Settings beside a live preview, or one of them at a time where there is no room for both. */
export function WithPreview({ templateOf, children }: WithPreviewProps): ReactElement {
  const beside = useSideBySide();
  const [view, setView] = useState<'settings' | 'preview'>('settings');
  const [testType, setTestType] = useState<TestType>('reassurance');
  return (
    <View style={[styles.fill, styles.panes, beside && styles.row]}>
      {!beside && <Segmented label="View" hideLabel options={VIEWS} value={view} onChange={setView} />}
      {(beside || view === 'settings') && <Panel beside={beside}>{children}</Panel>}
      {(beside || view === 'preview') && (
        <Column grow gap={8} style={styles.preview}>
          <Select
            label="Preview on sample data"
            options={optionsOf(TEST_TYPE_NAMES)}
            value={testType}
            onChange={setTestType}
          />
          <Preview template={templateOf(testType)} testType={testType} />
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minHeight: 0 },
  hidden: { display: 'none' },
  panes: { gap: 16 },
  row: { flexDirection: 'row', gap: 24 },
  beside: { flexGrow: 0, flexShrink: 0, flexBasis: 'auto', width: '42%', maxWidth: 480 },
  content: { gap: 24, paddingBottom: 24 },
  preview: { paddingBottom: 16 },
});
