import {
  finishedTally,
  isCounted,
  itemOf,
  mayStop,
  measure,
  opticsOf,
  press,
  pressesOf,
  runOf,
  saveSlide,
  slideForm,
  stoppingRule,
  tallyOf,
  type CountKey,
  type Slide,
  type TestContent,
  type WithId,
} from '@airtest/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWorkspace } from '../../data';
import { playCue } from '../../platform/cues';
import { Button, IconButton, Notice, Screen, showToast, useLayout } from '../../ui';
import { useLiveTest } from '../hub/live-tests';
import { NotHeld } from '../hub/not-held';
import { useAct } from '../hub/use-act';
import { CountReadout } from './count-readout';
import { CounterKeys } from './counter-keys';
import { FinishEarlySheet } from './finish-early-sheet';
import { useCount, type Count } from './use-count';
import { useDailyFieldsWarning } from './use-daily-fields';

interface Subject {
  content: TestContent;
  slide: WithId<Slide>;
}

export function CounterScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; slide: string }>();
  const test = useLiveTest(params.id);
  const slide = test?.content.slides.find(({ id }) => id === params.slide);
  return test && slide ? <Opening content={test.content} slide={slide} /> : <NotHeld loading={test === undefined} />;
}

function Opening(subject: Subject): ReactElement {
  const count = useCount(subject.content.id, subject.slide);
  return count ? <Counter {...subject} count={count} /> : <NotHeld loading />;
}

function Counter({ content, slide, count }: Subject & { count: Count }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { actor } = useWorkspace();
  const { phone, short, gutter } = useLayout();
  const { act, correctionSheet } = useAct(content.id);
  const [finishingEarly, setFinishingEarly] = useState(false);
  // Not simply back: after a kill the counter is opened straight from the diary.
  const close = (): void => router.dismissTo(`/test/${content.id}?step=sampling`);
  const { pump, rule } = useMemo(
    () => ({ pump: content.pumps.find(({ id }) => id === slide.pumpId), rule: stoppingRule(content, slide) }),
    [content, slide],
  );

  const tally = tallyOf(count.presses);
  const reached = mayStop(rule, tally);
  const fields = finishedTally(tally).fields.length;
  const [run, optics] = [pump && runOf(pump), opticsOf(content.setup)];
  const counted = run && fields > 0 && { ...run, fibres: String(tally.fibres), fields };
  const tiredEyes = useDailyFieldsWarning(slide.id, fields);
  const tired = tiredEyes !== undefined;
  useEffect(() => {
    if (tired) playCue('refused');
  }, [tired]);

  // The keys are drawn once, so they reach the count and the rule through a ref.
  const current = useRef({ count, rule });
  useEffect(() => {
    current.current = { count, rule };
  });
  const onKey = useCallback((key: CountKey): void => {
    const { count, rule } = current.current;
    const before = count.latest();
    const after = press(before, key);
    if (after === before) return playCue('refused');
    playCue(key === 'nextField' && mayStop(rule, tallyOf(after)) ? 'stop' : key);
    count.set(after);
  }, []);

  async function finish(): Promise<void> {
    const last = tallyOf(count.latest());
    const kept = finishedTally(last);
    const totals = { fibres: String(last.fibres), fields: String(kept.fields.length), tally: kept };
    await act((latest, correction) =>
      saveSlide(latest, { ...slideForm(itemOf(latest, 'slide', slide.id)), ...totals, ...correction }, actor),
    );
    await count.forget();
    close();
  }

  function leave(): void {
    if (count.latest() !== pressesOf(slide.tally))
      showToast(`The count of ${slide.label} is kept. It goes on the slide when you finish it.`);
    close();
  }

  function restart(): void {
    const before = count.latest();
    count.set('');
    showToast('Count cleared.', { undo: () => count.set(before) });
  }

  return (
    <Screen
      title={`Count ${slide.label}`}
      subtitle={pump?.location ?? 'Field blank'}
      back={leave}
      width="wide"
      scroll={false}
      actions={
        <>
          <IconButton icon="history" label="Start again" color="muted" disabled={!count.presses} onPress={restart} />
          <Button
            label={phone ? 'Finish' : 'Finish count'}
            name="Finish count"
            variant={reached ? 'primary' : 'secondary'}
            large={!phone && !short}
            disabled={fields === 0}
            onPress={() => (mayStop(rule, tallyOf(count.latest())) ? finish() : setFinishingEarly(true))}
          />
        </>
      }
    >
      <View style={[styles.counter, short && styles.abreast, { paddingBottom: gutter }]}>
        <ScrollView
          tabIndex={short ? 0 : undefined}
          style={short ? styles.beside : styles.above}
          contentContainerStyle={styles.readout}
        >
          <CountReadout
            {...{ tally, rule, reached }}
            measurement={counted && optics ? measure([counted], optics, content.test.method) : undefined}
          />
          {count.failure && <Notice tone="fail" message={count.failure} />}
          {tiredEyes && <Notice tone="warn" message={tiredEyes} />}
          {isCounted(slide) && !slide.tally && (
            <Notice
              message={`Finishing will replace the typed count of ${slide.fibres} fibres in ${slide.fields} fields.`}
            />
          )}
        </ScrollView>
        <CounterKeys listening={!correctionSheet && !finishingEarly} onKey={onKey} />
      </View>
      {finishingEarly ? (
        <FinishEarlySheet {...{ fields, rule }} onFinish={finish} onClose={() => setFinishingEarly(false)}>
          {correctionSheet}
        </FinishEarlySheet>
      ) : (
        correctionSheet
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: { flex: 1, gap: 12 },
  abreast: { flexDirection: 'row' },
  above: { flexGrow: 0, flexShrink: 0 },
  beside: { flexGrow: 0, width: '38%' },
  readout: { gap: 12 },
});
