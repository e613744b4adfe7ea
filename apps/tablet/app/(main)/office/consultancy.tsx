export { ConsultancyScreen as default } from '../../../src/features/consultancy/consultancy-screen';
