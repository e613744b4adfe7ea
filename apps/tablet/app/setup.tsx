export { SetUp as default } from '../src/features/session/set-up';
