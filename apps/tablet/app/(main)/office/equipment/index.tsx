export { RegisterScreen as default } from '../../../../src/features/equipment/register-screen';
