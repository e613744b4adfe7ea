import type { ReactElement } from 'react';
import { Text } from 'react-native';

export default function SignIn(): ReactElement {
  return <Text>Sign in</Text>;
}
