import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ItemScreen } from '../../../../src/features/equipment/item-screen';

export default function ItemRoute(): ReactElement {
  return <ItemScreen {...useLocalSearchParams<{ id: string }>()} />;
}
