import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import * as frame from './app/(main)/_layout';
import * as diary from './app/(main)/(diary)/index';
import * as root from './app/_layout';
import { startSession } from './src/data/session';
import { readDiaryAhead } from './src/features/diary/reads';

/** Each route is fetched when it is first shown, but these three would be fetched one after another at every start. */
function routes(): typeof ctx {
  const first: Record<string, object> = {
    './_layout.tsx': root,
    './(main)/_layout.tsx': frame,
    './(main)/(diary)/index.tsx': diary,
  };
  return Object.assign((key: string) => first[key] ?? ctx(key), ctx);
}

// SQLite's worker can start only while this thread is free. Once it has, it loads while the router does.
void startSession(readDiaryAhead).then(() => {
  const context = routes();
  registerRootComponent(() => <ExpoRoot context={context} />);
});
