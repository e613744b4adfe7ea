import { dayOf, FIGURES_TO_CONFIRM, formatInstant } from '@airtest/domain';
import {
  CASES_NOTE,
  checkSummary,
  runCalculationCheck,
  type CalculationCheck,
  type CheckedCase,
} from '@airtest/domain/calculation-check';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useConsultancy, useWorkspace } from '../../data';
import { printPdf } from '../../platform/print';
import { shareFile } from '../../platform/share';
import { Button, Chip, Column, Detail, Group, Inline, Notice, Row, Screen, Sheet, Text } from '../../ui';
import { loadEngine } from '../certificate/load-engine';

const VERSION = Constants.expoConfig?.version ?? 'unknown';

type CaseGroup = CalculationCheck['groups'][number];

export function CalculationCheckScreen(): ReactElement {
  const { user, actor } = useWorkspace();
  const consultancy = useConsultancy();
  const [{ check, runAt }] = useState(() => ({ check: runCalculationCheck(), runAt: actor.now().toISOString() }));
  const [open, setOpen] = useState<CaseGroup>();
  const agreed = check.disagreements === 0;

  async function record(): Promise<{ name: string; bytes: Uint8Array }> {
    if (!consultancy) throw new Error("This device does not have the consultancy's details yet. Sync, then try again.");
    const { renderCalculationRecord, readFont } = await loadEngine();
    const details = { id: actor.newId(), check, consultancy, runAt, runBy: user.name, version: VERSION };
    return { name: `Calculation check ${dayOf(runAt)}.pdf`, bytes: await renderCalculationRecord(details, readFont) };
  }

  return (
    <Screen
      title="Calculation check"
      back="/office"
      footer={
        <>
          <Button
            icon="share"
            label="Share PDF"
            large
            onPress={async () => shareFile({ ...(await record()), mimeType: 'application/pdf' })}
          />
          <Button icon="print" label="Print record" variant="primary" onPress={async () => printPdf(await record())} />
        </>
      }
    >
      <Notice
        tone={agreed ? 'pass' : 'fail'}
        title={checkSummary(check)}
        message={`Run on this device on ${formatInstant(runAt)}, with version ${VERSION}.${agreed ? '' : ' Do not issue certificates until the cause is known.'}`}
      />
      <Group
        title="Worked cases"
        note="Each has a known answer, and is run through the code that makes your certificates."
      >
        {check.groups.map((group) => {
          const agreeing = group.cases.filter(({ agrees }) => agrees).length;
          const all = agreeing === group.cases.length;
          return (
            <Row
              key={group.title}
              title={group.title}
              subtitle={group.method && group.method === consultancy?.method ? 'Your reporting method' : undefined}
              trailing={
                <Chip
                  label={`${agreeing} of ${group.cases.length}`}
                  tone={all ? 'pass' : 'fail'}
                  icon={all ? 'pass' : 'fail'}
                />
              }
              onPress={() => setOpen(group)}
            />
          );
        })}
      </Group>
      <Group
        title="Figures for the technical manager to confirm"
        note="Compare each with the current edition of HSG248 and with your own procedures. The printed record has room to initial and sign."
      >
        {FIGURES_TO_CONFIRM.map(({ topic, rule }) => (
          <Detail key={topic} label={topic}>
            {rule}
          </Detail>
        ))}
      </Group>
      {open && (
        <Sheet title={open.title} subtitle={open.method && CASES_NOTE} width="wide" onClose={() => setOpen(undefined)}>
          {open.cases.map((each) => (
            <Case key={each.name} {...each} />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

function Case({ name, inputs, expected, found, agrees }: CheckedCase): ReactElement {
  return (
    <Column gap={4} style={{ paddingTop: 8 }}>
      <Inline>
        <Text variant="headline" style={{ flex: 1 }}>
          {name}
        </Text>
        <Chip
          label={agrees ? 'Agrees' : 'Does not agree'}
          tone={agrees ? 'pass' : 'fail'}
          icon={agrees ? 'pass' : 'fail'}
        />
      </Inline>
      <Text>{inputs}</Text>
      <Text variant="caption" color="muted" tabular>{`Expected: ${expected}\nResult: ${found}`}</Text>
    </Column>
  );
}
