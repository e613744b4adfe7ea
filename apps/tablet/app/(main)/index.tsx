export { DiaryScreen as default } from '../../src/features/diary/diary-screen';
