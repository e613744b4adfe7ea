import { useNavigation } from 'expo-router';

/** For going to another screen once some slow work has ended. It does nothing if the user has gone elsewhere meanwhile. */
export function useMoveOn(): (navigate: () => void) => void {
  const navigation = useNavigation();
  return (navigate) => {
    if (navigation.isFocused()) navigate();
  };
}
