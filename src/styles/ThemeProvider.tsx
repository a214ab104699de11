import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { enums } from 'superstruct';
import { definePreference, usePreference } from '../hooks/usePreference';
import { useServices } from '../services/ServicesContext';
import { darkTheme, lightTheme, ThemeContext } from './theme';

export const appearancePreference = definePreference({
  name: 'appearance',
  scope: 'device',
  schema: enums(['system', 'light', 'dark']),
  defaultValue: 'system',
});

export function ThemeProvider({ children }: PropsWithChildren) {
  const { setAppearance } = useServices();
  const systemScheme = useColorScheme();
  const [appearance] = usePreference(appearancePreference);
  useEffect(() => {
    setAppearance(appearance);
  }, [setAppearance, appearance]);

  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
