import { createStandardRouterNavigator, type NavigatorContentProps } from 'expo-router';
import { StackRouter } from 'expo-router/build/layouts/stack-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StackComponent } from './types';

function Screens({ state, descriptors }: NavigatorContentProps<object>): ReactElement[] {
  return state.routes.map(({ key }, index) => (
    <View key={key} style={index === state.index ? styles.top : styles.beneath}>
      {descriptors[key]!.render()}
    </View>
  ));
}

const Navigator = createStandardRouterNavigator(Screens, StackRouter);

/** expo-router's own stack measures the page for a header that we never show, which a cold start has no time for. */
export const Stack: StackComponent = ({ screenLayout }) => <Navigator screenLayout={screenLayout} />;

const styles = StyleSheet.create({
  top: { flex: 1 },
  beneath: { display: 'none' },
});
