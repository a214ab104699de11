import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { SignedInRoutes } from './routes/signedInRoutes';
import type { SignedOutRoutes } from './routes/signedOutRoutes';
import type { ScreenProps } from './screenDefinition';

export type AppRoutes = SignedInRoutes & SignedOutRoutes;

export type RouteProps<Name extends keyof AppRoutes> = ScreenProps<AppRoutes[Name]>;

export const navigationRef = createNavigationContainerRef<AppRoutes>();

/** To return to a tab from a stack screen, call `popTo('Tabs', { screen })`. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<AppRoutes>>();
}
