/** Has veraPDF validate each built-in layout as PDF/A-3b. Given a folder, it leaves the certificates there to look at. */
import { DEFAULT_TEMPLATE, LAYOUTS, TEST_TYPES, type Snapshot } from '@airtest/domain';
import { newHouseStyle } from '@airtest/domain/templates';
import { paperOfPng } from '@airtest/report';
import {
  amended,
  drawLogo,
  eventfulLeakTest,
  failedAtStageTwo,
  files,
  issue,
  passing,
  render,
} from '@airtest/report/testing';
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const kept = process.argv[2];
const folder = kept ?? mkdtempSync(path.join(tmpdir(), 'airtest-pdfa-'));
mkdirSync(folder, { recursive: true });

const snapshots: Record<string, Snapshot> = {
  failed: await issue(failedAtStageTwo()),
  eventful: await issue(eventfulLeakTest()),
  amended: (await amended()).snapshot,
  draft: passing('leak').snapshot(),
};
for (const testType of TEST_TYPES) snapshots[testType] = await issue(passing(testType));

const written: string[] = [];
async function write(name: string, ...certificate: Parameters<typeof render>): Promise<void> {
  written.push(path.join(folder, `${name}.pdf`));
  writeFileSync(written.at(-1)!, await render(...certificate));
}
for (const layout of LAYOUTS)
  for (const [name, snapshot] of Object.entries(snapshots))
    await write(`${layout}-${name}`, snapshot, { ...DEFAULT_TEMPLATE, layout });
const nextPages = { file: files.add('branding', await paperOfPng(drawLogo(210, 297)), 'pdf'), page: 0 };
await write('house-on-a-picture', snapshots.eventful!, { ...newHouseStyle(), typeface: 'carlito', nextPages });

const { error, status } = spawnSync('verapdf', ['--flavour', '3b', '--format', 'text', '--verbose', ...written], {
  stdio: 'inherit',
});
if (!kept) rmSync(folder, { recursive: true });
if (error) console.error('veraPDF is not on PATH. Install it from verapdf.org, or as "verapdf" from conda-forge.');
process.exitCode = status ?? 1;
