import type { IconName } from '../../ui';

export interface Section {
  label: string;
  icon: IconName;
  path: string;
  adminOnly?: boolean;
}

const DIARY: Section = { label: 'Diary', icon: 'calendar', path: '/' };

export const SECTIONS: Section[] = [
  DIARY,
  { label: 'Records', icon: 'records', path: '/records', adminOnly: true },
  { label: 'Office', icon: 'office', path: '/office', adminOnly: true },
  { label: 'Settings', icon: 'settings', path: '/settings' },
];

export const sectionAt = (path: string): Section =>
  SECTIONS.find((section) => section.path === `/${path.split('/')[1]}`) ?? DIARY;
