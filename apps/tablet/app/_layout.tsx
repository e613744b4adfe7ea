export { AppRoot as default } from '../src/features/session/app-root';
export { ScreenFailed as ErrorBoundary } from '../src/features/session/stopped';
