export { PersonScreen as default } from '../../../../src/features/people/person-screen';
