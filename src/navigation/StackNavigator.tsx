import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ScreenDefinition } from './screenDefinition';

const Stack = createNativeStackNavigator();

type UntypedScreens = Record<
  string,
  Omit<ScreenDefinition<unknown>, 'component'> & { component: unknown }
>;

/** Starts on the first of `screens`. None is a native modal, which would cover sheets and toasts. */
export function StackNavigator({ screens }: { screens: UntypedScreens }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, { component, slidesUp }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={{ animation: slidesUp ? 'slide_from_bottom' : 'default' }}
        />
      ))}
    </Stack.Navigator>
  );
}
