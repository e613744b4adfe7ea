export { SignIn as default } from '../src/features/session/sign-in';
