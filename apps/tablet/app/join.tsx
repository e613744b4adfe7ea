export { Join as default } from '../src/features/session/join';
