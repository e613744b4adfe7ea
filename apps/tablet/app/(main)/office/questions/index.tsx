export { SetsScreen as default } from '../../../../src/features/question-sets/sets-screen';
