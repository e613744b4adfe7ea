export { ImportScreen as default } from '../../../../src/features/equipment/import-screen';
