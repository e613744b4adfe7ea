import { FIGURES, isCounted, poolableSlides, poolSlides, unpoolSlides } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { Button, Group, MultiChoice, Row, Sheet, Text, useForm } from '../../ui';
import { useHub } from '../hub/hub-context';
import { runSummary } from './pump-row';

/** The pools that have been declared, and the way to declare one while there are filters that could join it. */
export function Pools(): ReactElement | null {
  const { content, results, readOnly, act } = useHub();
  const [declaring, setDeclaring] = useState(false);
  const names = [...new Set(content.slides.flatMap(({ pool }) => pool ?? []))];
  const possible = !readOnly && poolableSlides(content).length > 1;
  if (names.length === 0 && !possible) return null;
  return (
    <>
      <Group title="Pooled filters">
        {names.map((name) => {
          const slides = content.slides.filter(({ pool }) => pool === name);
          const together = content.slides.filter((_, index) => results.slides[index]?.pool === name);
          const unpool = (): Promise<unknown> => act((latest) => unpoolSlides(latest, name));
          return (
            <Row
              key={name}
              title={`Pool ${name}`}
              subtitle={together.map(({ label }) => label).join(' + ') || 'Each of its filters now stands alone.'}
              actions={
                !readOnly &&
                !slides.some(isCounted) && (
                  <Button label="Separate" name={`Separate pool ${name}`} variant="plain" onPress={unpool} />
                )
              }
            />
          );
        })}
        {possible && <Row title="Pool filters" icon="link" color="accent" onPress={() => setDeclaring(true)} />}
      </Group>
      {declaring && <PoolSheet onClose={() => setDeclaring(false)} />}
    </>
  );
}

function PoolSheet({ onClose }: { onClose(): void }): ReactElement {
  const { content, act } = useHub();
  const form = useForm({ slideIds: [] as string[] }, ({ slideIds }) =>
    act((latest) => poolSlides(latest, slideIds)).then(onClose),
  );
  const options = poolableSlides(content).map(({ id, label, pumpId }) => {
    const pump = content.pumps.find((each) => each.id === pumpId);
    return { value: id, label: pump ? `${label} · ${pump.location}` : label, detail: pump && runSummary(pump) };
  });
  return (
    <Sheet
      title="Pool filters"
      onClose={onClose}
      footer={<Button label="Declare pool" variant="primary" busy={form.busy} onPress={form.submit} />}
    >
      <Text>
        {`Filters of under ${FIGURES.standardVolumeL} l, taken within 1 m of each other, can be one measurement with one verdict. Declare the pool before you count any of them.`}
      </Text>
      <MultiChoice label="Filters" options={options} {...form.choice('slideIds')} />
    </Sheet>
  );
}
