// In a group of its own, or the router breaks a tie with the layout by `localeCompare`, which is slow to start.
export { DiaryScreen as default } from '../../../src/features/diary/diary-screen';
