export { addConsultancy } from './accounts/consultancy';
export { createApp } from './app';
export { type Deps, openDeps } from './deps';
export { listen } from './listen';
export { readSettings } from './settings';
