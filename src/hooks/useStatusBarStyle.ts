import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/**
 * Sets the color of the status bar's content through the native stack. React Native's `StatusBar`
 * calls a `UIApplication` method that has no effect on iOS 27.
 */
export function useStatusBarStyle(statusBarStyle: 'light' | 'dark') {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    // Only a tab has a parent.
    const stackNavigation = navigation.getParent() ?? navigation;
    stackNavigation.setOptions({ statusBarStyle });
  }, [navigation, statusBarStyle]);
}
