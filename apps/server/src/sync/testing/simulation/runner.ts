import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type Plugin } from 'esbuild';
import { dependencies } from '../../../../../../package.json';
import type { Mutant } from './mutants';

const ROOT = fileURLToPath(new URL('../../../../../..', import.meta.url));

/** The file with the rule removed. It fails if the source has moved on from the mutant. */
export async function mutated({ rule, file, find, replace }: Mutant) {
  const parts = (await readFile(join(ROOT, file), 'utf8')).split(find);
  if (parts.length !== 2) throw new Error(`"${rule}" matches ${file} ${parts.length - 1} times.`);
  return parts.join(replace);
}

const removing = (mutant?: Mutant): Plugin => ({
  name: 'removing',
  setup({ onLoad }) {
    onLoad({ filter: /\.ts$/ }, async ({ path }) =>
      mutant && path === join(ROOT, mutant.file) ? { contents: await mutated(mutant), loader: 'ts' } : undefined,
    );
  },
});

/** Runs seeds in a process of their own, with one rule removed if asked. `failure` is what it printed if one failed. */
export async function runSeeds(from: number, to: number, mutant?: Mutant) {
  await mkdir(join(ROOT, '.cache'), { recursive: true });
  const dir = await mkdtemp(join(ROOT, '.cache', 'simulation-'));
  const outfile = join(dir, 'seeds.js');
  try {
    const entryPoints = [fileURLToPath(new URL('seeds.ts', import.meta.url))];
    await build({
      entryPoints,
      outfile,
      bundle: true,
      format: 'esm',
      platform: 'node',
      external: [...Object.keys(dependencies), '*/sample-data'],
      banner: {
        js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
      },
      plugins: [removing(mutant)],
      logLevel: 'error',
    });
    return await new Promise<{ failure?: string }>((resolve) =>
      execFile(process.execPath, [outfile, String(from), String(to)], (error, stdout, stderr) =>
        resolve({ failure: error ? (stdout + stderr).trim() : undefined }),
      ),
    );
  } finally {
    await rm(dir, { recursive: true });
  }
}
