import { render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

const ROUTES = path.join(__dirname, '../../app');

/** Starts the whole app, on its real routes. */
export function launch() {
  // The bottom sheet passes dependencies that only the web uses, and earns a warning for each.
  configureReanimatedLogger({ level: ReanimatedLogLevel.error });
  const keys = readdirSync(ROUTES, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => `./${file}`);
  const context = Object.assign((key: string) => require(path.join(ROUTES, key)), {
    keys: () => keys,
    resolve: (key: string) => key,
    id: 'routes',
  });
  render(<ExpoRoot context={context} location="/" />);
  // The store and sync answer in their own time, as on a device, and the test waits for what is on screen.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export async function press(name: string | RegExp, role = 'button') {
  await userEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1)!);
}

export async function fill(label: string | RegExp, text: string) {
  const inputs = await screen.findAllByLabelText(label);
  await userEvent.paste(
    inputs.findLast(({ type }) => String(type) === 'TextInput')!,
    text,
  );
}
