export { NotFound as default } from '../src/features/session/stopped';
