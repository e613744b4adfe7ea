import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TemplateScreen } from '../../../../src/features/templates/template-screen';

export default function TemplateRoute(): ReactElement {
  return <TemplateScreen {...useLocalSearchParams<{ id: string }>()} />;
}
