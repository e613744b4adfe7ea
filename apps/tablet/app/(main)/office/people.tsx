export { PeopleScreen as default } from '../../../src/features/people/people-screen';
