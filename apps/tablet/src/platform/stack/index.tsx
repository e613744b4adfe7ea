import { DefaultTheme, Stack as NativeStack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';
import type { StackComponent } from './types';

export const Stack: StackComponent = ({ ground, screenLayout }) => {
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }), [ground]);
  return (
    <ThemeProvider value={theme}>
      <NativeStack
        screenLayout={screenLayout}
        // A section's first screen is reached from the navigation bar, and so does not slide in.
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: route.name.endsWith('index') ? 'none' : 'default',
        })}
      />
    </ThemeProvider>
  );
};
