import type { Preview, TestContent } from '@airtest/domain';
import { lazy, Suspense, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewInstance } from 'react-native';
import { useEntryFocus } from '../../platform/focus';
import { Column, Group, Layer, LeaveSheet, Loading, Screen, Toaster, useClosing, useLayout } from '../../ui';
import { LiveFigures, LiveWorking } from './live-figures';

/** The sheet brings a megabyte of gesture and animation code, which no other step of the hub should wait for. */
export const loadLiveSheet = (): Promise<typeof import('./live-sheet')> => import('./live-sheet');
const LiveSheet = lazy(loadLiveSheet);

interface LiveFormProps {
  title: string;
  content: TestContent;
  preview: Preview;
  dirty: boolean;
  actions?: ReactNode;
  footer: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** The whole screen, for one pump or slide, with its volume and concentration live at the foot, or beside a short form. */
export function LiveForm({
  title,
  content,
  preview,
  dirty,
  onClose,
  actions,
  footer,
  children,
}: LiveFormProps): ReactElement {
  const { asking, close, keep, discard } = useClosing(dirty, onClose);
  const fields = <Fields>{children}</Fields>;
  const { short } = useLayout();
  const figures = <LiveFigures preview={preview} />;
  const working = <LiveWorking {...{ content, preview }} />;
  return (
    <Layer label={title} onClose={close}>
      <Screen
        title={title}
        back={close}
        scroll={false}
        width={short ? 'full' : 'form'}
        actions={actions}
        footer={!short && footer}
      >
        {short ? (
          <View style={styles.abreast}>
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.form} contentContainerStyle={styles.end}>
              {fields}
            </ScrollView>
            <Column gap={8} style={styles.beside}>
              <ScrollView tabIndex={0} role="region" aria-label="Live result">
                <Group padded>
                  <View>
                    {figures}
                    {working}
                  </View>
                </Group>
              </ScrollView>
              {footer}
            </Column>
          </View>
        ) : (
          <Suspense fallback={<Loading />}>
            <LiveSheet {...{ figures, working }}>{fields}</LiveSheet>
          </Suspense>
        )}
      </Screen>
      {asking && <LeaveSheet onKeep={keep} onDiscard={discard} />}
      <Toaster />
    </Layer>
  );
}

function Fields({ children }: { children: ReactNode }): ReactElement {
  const form = useRef<ViewInstance>(null);
  useEntryFocus(form);
  return (
    <View ref={form} style={styles.fields}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  abreast: { flex: 1, flexDirection: 'row', gap: 12 },
  form: { flex: 1 },
  fields: { gap: 20 },
  end: { paddingBottom: 24 },
  beside: { width: '38%', paddingBottom: 8 },
});
