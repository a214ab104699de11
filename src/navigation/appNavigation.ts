import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { SignedInRoutes } from './routes/signedInRoutes';
import type { SignedOutRoutes } from './routes/signedOutRoutes';
import type { ScreenProps } from './screenDefinition';

export type AppRoutes = SignedInRoutes & SignedOutRoutes;

export type RouteProps<Name extends keyof AppRoutes> = ScreenProps<AppRoutes[Name]>;

export const navigationRef = createNavigationContainerRef<AppRoutes>();

type AppNavigation = NativeStackNavigationProp<AppRoutes>;

/**
 * `goBack` and `replace` act on the calling screen, and do nothing once it has closed. React
 * Navigation's own act on the top screen, which can be another one by the time a request ends.
 *
 * To return to a tab from a stack screen, call `popTo('Tabs', { screen })`.
 */
export function useAppNavigation() {
  const navigation = useNavigation<AppNavigation>();
  const routeKey = useRoute().key;
  return useMemo((): AppNavigation => {
    function dispatchToOwnScreen(action: NavigationAction) {
      const state = navigation.getState();
      if (state.routes.some(route => route.key === routeKey)) {
        navigation.dispatch({ ...action, source: routeKey, target: state.key });
      }
    }
    return {
      ...navigation,
      goBack: () => dispatchToOwnScreen(CommonActions.goBack()),
      replace: (...[name, params]) => dispatchToOwnScreen(StackActions.replace(name, params)),
    };
  }, [navigation, routeKey]);
}
