import {
  counted,
  freePumps,
  nextSlideLabel,
  NOT_APPLICABLE,
  pumpEntry,
  slideEntry,
  type Slide,
  type TestResults,
  type WearerForm,
  type WithId,
} from '@airtest/domain';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Chip, Empty, Group } from '../../ui';
import { useUnfinishedCounts } from '../counting/kept-counts';
import { ButtonPair } from '../hub/button-pair';
import { useHub } from '../hub/hub-context';
import { NextStep, StepScreen } from '../hub/step-screen';
import { EightyPercentNotice } from '../results/eighty-percent-notice';
import { loadLiveSheet } from './live-form';
import { Pools } from './pools';
import { PumpEditor } from './pump-editor';
import { PumpRow } from './pump-row';
import { SamplingNotices } from './sampling-notices';
import { SlideEditor } from './slide-editor';
import { isCountable, SlideRow } from './slide-row';
import { StopSheet } from './stop-sheet';
import { useEditing } from './use-editing';
import { newWearer, WearerGroup, WearerSheet } from './wearers';

function firstAdvice({ samplesNeeded, stages }: TestResults): string {
  if (samplesNeeded === 0)
    return stages[2]?.omitted
      ? 'Stage 3 is omitted, so no sample is needed.'
      : 'No sample is needed, but any that you take will count.';
  if (samplesNeeded === undefined) return 'Give the size under Questions to see how many samples are needed.';
  return `This test needs at least ${counted(samplesNeeded, 'sample')}. Add a pump to start.`;
}

export function SamplingStep(): ReactElement {
  const { actor } = useWorkspace();
  const { content, results, readOnly, done, wanted } = useHub();
  const { editing, open, ...editor } = useEditing(content.id);
  const [wearer, setWearer] = useState<WearerForm>();
  const [stoppingId, setStoppingId] = useState<string>();
  const { pumps, slides, wearers, answers } = content;
  const unfinished = useUnfinishedCounts(content);
  const personal = content.test.testType === 'personal';
  const stopping = pumps.find(({ id, endAt }) => id === stoppingId && !endAt);
  const free = freePumps(content);
  const unmounted = free.find(({ endAt }) => endAt);

  const editSlide = (slide: WithId<Slide>): void => open({ type: 'slide', entry: slideEntry(slide) });
  const addWearer = (): void =>
    setWearer(newWearer(wearers.at(-1), answers.contractor === NOT_APPLICABLE ? '' : answers.contractor));
  function addPump(): void {
    const wearerId = wearers.length === 1 ? wearers[0]?.id : undefined;
    const location = personal ? (pumps.at(-1)?.location ?? 'Breathing zone') : '';
    open({ type: 'pump', entry: pumpEntry({ id: actor.newId(), wearerId, location }) });
  }
  function addSlide(): void {
    const pumpId = (unmounted ?? free[0])?.id;
    const kind = pumpId ? 'sample' : 'fieldBlank';
    open({ type: 'slide', entry: { id: actor.newId(), kind, label: nextSlideLabel(content, kind), pumpId } });
  }

  const putRight = useEffectEvent((id: string | undefined): void => {
    const [pump, slide] = [pumps.find((each) => each.id === id), slides.find((each) => each.id === id)];
    if (readOnly) return;
    if (slide) editSlide(slide);
    else if (pump?.endAt) open({ type: 'pump', entry: pumpEntry(pump) });
    else setStoppingId(pump?.id);
  });
  useEffect(() => putRight(wanted?.id), [wanted]);
  useEffect(() => void loadLiveSheet(), []);

  const { samplesNeeded, samplesTaken } = results;
  const short = samplesTaken + free.length < (samplesNeeded ?? 1);
  const next = done.sampling ? undefined : unmounted ? 'slide' : short ? 'pump' : 'count';
  const toCount =
    next === 'count' ? slides.find((slide, index) => isCountable(content, slide, results.slides[index])) : undefined;
  const needsWearer = personal && wearers.length === 0;
  const footer = needsWearer ? (
    <Button label="Add wearer" icon="add" variant="primary" onPress={addWearer} />
  ) : (
    <>
      <ButtonPair>
        <Button
          label="Add pump"
          icon="add"
          large
          variant={next === 'pump' ? 'primary' : 'secondary'}
          onPress={addPump}
        />
        <Button
          label="Add slide"
          icon="add"
          large
          variant={next === 'slide' ? 'primary' : 'secondary'}
          onPress={addSlide}
        />
      </ButtonPair>
      {done.sampling && <NextStep />}
    </>
  );

  return (
    <StepScreen footer={readOnly ? null : footer}>
      {!readOnly && <SamplingNotices />}
      {wearers.length > 0 && <WearerGroup onEdit={setWearer} onAdd={addWearer} />}
      {pumps.length + slides.length === 0 && (
        <Empty
          icon={needsWearer ? 'person' : 'pump'}
          title={readOnly ? 'No samples were taken' : needsWearer ? 'Who is wearing a pump?' : 'No pumps yet'}
          message={readOnly ? undefined : needsWearer ? 'Add the wearer first, then their pump.' : firstAdvice(results)}
        />
      )}
      {pumps.length > 0 && (
        <Group
          title="Pumps"
          action={
            !!samplesNeeded && samplesNeeded > 1 && <Chip label={`${samplesTaken} of ${samplesNeeded} samples`} />
          }
        >
          {pumps.map((pump) => (
            <PumpRow
              key={pump.id}
              pump={pump}
              onEdit={() => open({ type: 'pump', entry: pumpEntry(pump) })}
              onStop={() => setStoppingId(pump.id)}
            />
          ))}
        </Group>
      )}
      {slides.length > 0 && (
        <Group title="Slides">
          {slides.map((slide, index) => {
            const result = results.slides[index];
            return (
              result && (
                <SlideRow
                  key={slide.id}
                  slide={slide}
                  result={result}
                  unfinished={unfinished?.get(slide.id)}
                  next={slide === toCount}
                  onEdit={() => editSlide(slide)}
                />
              )
            );
          })}
        </Group>
      )}
      <EightyPercentNotice />
      <Pools />
      {!readOnly && editing?.type === 'pump' && <PumpEditor entry={editing.entry} {...editor} />}
      {!readOnly && editing?.type === 'slide' && <SlideEditor entry={editing.entry} {...editor} />}
      {wearer && <WearerSheet wearer={wearer} onClose={() => setWearer(undefined)} />}
      {stopping && <StopSheet content={content} pump={stopping} onClose={() => setStoppingId(undefined)} />}
    </StepScreen>
  );
}
