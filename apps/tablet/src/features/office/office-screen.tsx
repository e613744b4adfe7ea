import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Group, Row, Screen, type IconName } from '../../ui';

const PAGES: Record<string, [title: string, subtitle: string, icon: IconName, path: string][]> = {
  'Day to day': [
    ['People', 'Analysts, admins and their devices', 'people', 'people'],
    ['Equipment', 'Registers, calibration and import', 'equipment', 'equipment'],
  ],
  'How tests are recorded and reported': [
    ['Question sets', 'What is asked in each type of test', 'questions', 'questions'],
    ['Templates', 'Logo, letterhead and the layout of certificates', 'template', 'templates'],
    ['Consultancy', 'Name, accreditation and reporting method', 'office', 'consultancy'],
  ],
  Quality: [['Calculation check', 'The worked cases, as a dated record', 'calculator', 'calculation-check']],
};

export function OfficeScreen(): ReactElement {
  return (
    <Screen title="Office">
      {Object.entries(PAGES).map(([heading, pages]) => (
        <Group key={heading} title={heading}>
          {pages.map(([title, subtitle, icon, path]) => (
            <Row key={path} {...{ title, subtitle, icon }} onPress={() => router.push(`/office/${path}`)} />
          ))}
        </Group>
      ))}
    </Screen>
  );
}
