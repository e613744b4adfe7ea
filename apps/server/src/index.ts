export { addConsultancy } from './accounts/consultancy';
export { createApp } from './app';
export { type AppDeps, type Deps, openDeps } from './deps';
export { listen } from './listen';
export { readSettings } from './settings';
