import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorScreen } from '../../../../src/features/question-sets/editor-screen';

export default function EditorRoute(): ReactElement {
  return <EditorScreen {...useLocalSearchParams<{ testType: string }>()} />;
}
