import { build } from 'esbuild';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { ROOT } from './expo';

const OUTPUT = path.join(ROOT, 'dist/server');

const { outputFiles } = await build({
  absWorkingDir: ROOT,
  entryPoints: { airtest: 'apps/server/src/cli/main.ts' },
  outdir: OUTPUT,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // The package's own dependencies are what cannot be bundled: native code, and files that are read at run time.
  external: Object.keys(dependencies),
  // Bundled CommonJS libraries still require Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  write: false,
});

// A running server loads parts of itself as it needs them, so an unchanged bundle is left alone.
if (outputFiles.every((file) => existsSync(file.path) && readFileSync(file.path, 'utf8') === file.text)) {
  console.log('The server is up to date.');
} else {
  rmSync(OUTPUT, { recursive: true, force: true });
  mkdirSync(OUTPUT, { recursive: true });
  for (const file of outputFiles) writeFileSync(file.path, file.contents);
  console.log('Built the server in dist/server.');
}
