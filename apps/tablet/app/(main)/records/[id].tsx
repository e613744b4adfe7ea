import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordScreen } from '../../../src/features/records/record-screen';

export default function RecordRoute(): ReactElement {
  return <RecordScreen testId={useLocalSearchParams<{ id: string }>().id} />;
}
