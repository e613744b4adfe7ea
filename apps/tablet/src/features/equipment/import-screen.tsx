import { IMPORT_CHANGE_NAMES, importSummary, type ImportChange } from '@airtest/domain';
import { describeWhere, LIMITS } from '@airtest/sheets';
import type { ReactElement } from 'react';
import {
  Button,
  Chip,
  Columns,
  Detail,
  Figure,
  goBack,
  Group,
  Notice,
  Progress,
  Row,
  Screen,
  showToast,
  Text,
  type Tone,
  useMoveOn,
} from '../../ui';
import { LongList } from '../../ui/long-list';
import { EquipmentRow } from './equipment-row';
import { shareRegister } from './share-register';
import { useImport, type ImportStep } from './use-import';

const REGISTER = '/office/equipment';

const TONES: Record<ImportChange, Tone> = {
  added: 'accent',
  recalibrated: 'accent',
  corrected: 'accent',
  older: 'warn',
  unchanged: 'neutral',
};

const count = (number: number): string => number.toLocaleString('en-GB');

export function ImportScreen(): ReactElement {
  const { step, choose, commit } = useImport();
  const moveOn = useMoveOn();
  const preview = step.name === 'previewing' ? step : undefined;
  const changes = preview?.table.problems.length === 0 ? preview.plan.writes.length : 0;
  const working = step.name === 'reading' || step.name === 'saving';

  async function importAll(): Promise<void> {
    const plan = await commit();
    if (!plan) return;
    moveOn(() => goBack(REGISTER));
    showToast(`Imported: ${importSummary(plan)}.`);
  }

  const footer = (
    <>
      <Button
        label={step.name === 'choosing' ? 'Choose a file' : 'Choose another file'}
        variant={changes > 0 ? 'plain' : 'primary'}
        onPress={choose}
      />
      {changes > 0 && (
        <Button
          label={`Import ${count(changes)} ${changes === 1 ? 'item' : 'items'}`}
          variant="primary"
          onPress={importAll}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Import equipment"
      subtitle={'file' in step ? step.file : undefined}
      back={REGISTER}
      scroll={!preview}
      footer={!working && footer}
    >
      {step.name === 'unreadable' && <Notice tone="fail" title="This file cannot be imported" message={step.message} />}
      {working ? (
        <Group padded>
          <Text tabular>
            {step.name === 'reading' ? 'Reading' : 'Saving'}
            {step.total > 0 ? ` ${count(step.done)} of ${count(step.total)} rows` : ' the file'}
          </Text>
          <Progress label="Import" value={step.done / step.total} />
        </Group>
      ) : preview ? (
        <Preview {...preview} />
      ) : (
        <Guide />
      )}
    </Screen>
  );
}

function Guide(): ReactElement {
  return (
    <>
      <Text>
        Choose an Excel or CSV file with a row for each item. You will see what it changes before anything is saved.
      </Text>
      <Group
        title="Columns, in any order"
        note={`Up to ${count(LIMITS.rows)} rows and ${LIMITS.fileMb} MB. An item already in the register is updated, never added twice.`}
      >
        <Detail label="Ref">As on its label, such as P-01</Detail>
        <Detail label="Kind">
          Pump, microscope, graticule, flowmeter, timer, thermometer, barometer, stage micrometer or test slide
        </Detail>
        <Detail label="Calibrated until">A date with the day first, such as 03/04/2027</Detail>
        <Detail label="Optional">Value (a graticule's diameter in µm), Calibrated on, Certificate, Description</Detail>
        <Row icon="download" title="Get a blank sheet" color="accent" onPress={() => shareRegister([])} />
      </Group>
    </>
  );
}

function Preview({ table, plan, failure }: Extract<ImportStep, { name: 'previewing' }>): ReactElement {
  const { problems } = table;
  const notes = table.notes.length > 0 && <Notice tone="warn" message={table.notes.slice(0, 10).join('\n')} />;
  if (problems.length > 0) {
    const title = problems.length === 1 ? '1 row needs fixing' : `${count(problems.length)} rows need fixing`;
    return (
      <LongList
        header={
          <Notice tone="fail" title={title} message="Nothing has been imported. Fix the file, then choose it again." />
        }
        items={problems}
        keyOf={describeWhere}
        renderItem={(problem) => <Detail label={describeWhere(problem)}>{problem.message}</Detail>}
      />
    );
  }
  const { added, recalibrated, corrected, older, unchanged } = plan.counts;
  return (
    <LongList
      header={
        <>
          {failure && <Notice tone="fail" title="Nothing was imported" message={failure} />}
          {plan.writes.length === 0 && <Notice message="The register already has everything in this file." />}
          <Group padded>
            <Columns min={80}>
              <Figure label="New" value={count(added)} />
              <Figure label="Updated" value={count(recalibrated + corrected)} />
              <Figure label="Unchanged" value={count(unchanged + older)} />
            </Columns>
          </Group>
          {notes}
        </>
      }
      items={plan.rows}
      keyOf={({ item }) => `${item.kind} ${item.ref}`}
      renderItem={({ item, change }) => (
        <EquipmentRow item={item} chip={<Chip label={IMPORT_CHANGE_NAMES[change]} tone={TONES[change]} />} />
      )}
    />
  );
}
