export { OfficeScreen as default } from '../../../src/features/office/office-screen';
