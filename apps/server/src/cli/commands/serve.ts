import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { setUpPath } from '../../accounts/links';
import { createApp } from '../../app';
import { listen } from '../../listen';
import { readSettings } from '../../settings';
import { withDeps } from '../with-deps';

/** The bundle is `dist/server/*.js`, and the web app is built beside it. */
const WEB_DIR = fileURLToPath(new URL('../web', import.meta.url));

export async function serve(): Promise<void> {
  const { host, port, proxies, logLevel } = readSettings();
  const log = pino({ level: logLevel, base: undefined, timestamp: pino.stdTimeFunctions.isoTime }, process.stderr);
  const webDir = existsSync(WEB_DIR) ? WEB_DIR : undefined;
  if (!webDir) log.warn('The web app has not been built, so only the API is served. Run "npm run build".');

  await withDeps(async (deps) => {
    const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    const setUp = await setUpPath(deps);
    const listener = await listen(createApp({ ...deps, log, webDir, proxies }), host, port);
    console.log(`Air Test is running at ${listener.url}`);
    if (setUp) console.log(`Set up your consultancy with this link, which works once:\n\n  ${listener.url}${setUp}\n`);
    await stopped;
    log.info('stopping');
    await listener.close();
  });
  log.info('stopped');
}
