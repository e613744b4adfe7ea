import { newHouseStyle } from '@airtest/domain/templates';
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { FONT_FILES } from './fonts';
import { readFont } from './node';
import { files, issue, letterhead, passing, render } from './testing';

it('makes the same bytes with no JIT, a UTF-8-only TextDecoder, no Buffer and another time zone', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'airtest-hermes-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [program, job] = [path.join(folder, 'like-hermes.mjs'), path.join(folder, 'job.json')];
  const entryPoints = [path.join(import.meta.dirname, 'testing/like-hermes.ts')];
  await build({
    entryPoints,
    outfile: program,
    bundle: true,
    format: 'esm',
    platform: 'browser',
    external: ['node:*'],
  });

  const plain = await issue(passing('fourStage'));
  const nextPages = { file: files.add('branding', await letterhead(), 'pdf'), page: 1 };
  const fonts = await Promise.all(FONT_FILES.sourceSans.map(async (file) => [file, await readFont(file)] as const));
  const encoded = [...files.held, ...fonts].map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]);
  for (const snapshot of [plain, { ...plain, template: { ...newHouseStyle(), nextPages } }]) {
    writeFileSync(job, JSON.stringify({ snapshot, files: Object.fromEntries(encoded) }));
    execFileSync(process.execPath, ['--jitless', program, job], { env: { TZ: 'Asia/Tokyo' }, stdio: 'pipe' });
    expect(readFileSync(`${job}.pdf`).equals(await render(snapshot))).toBe(true);
  }
});
