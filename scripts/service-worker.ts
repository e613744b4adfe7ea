import { build } from 'esbuild';
import path from 'node:path';
import { getManifest } from 'workbox-build';
import { TABLET } from './expo';

/** Writes `sw.js` into an exported web app, with every file of that app in its list. */
export async function addServiceWorker(webApp: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: webApp,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', 'sw.js'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: [path.join(TABLET, 'src/platform/updates/service-worker.ts')],
    outfile: path.join(webApp, 'sw.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(manifestEntries), 'process.env.NODE_ENV': '"production"' },
  });
}
