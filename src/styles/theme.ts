import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  brandScheme,
  darkScheme,
  darkStampColors,
  lightScheme,
  lightStampColors,
  type ColorScheme,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: ColorScheme;
  stampColors: string[];
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightScheme,
  stampColors: lightStampColors,
};
export const darkTheme: Theme = { isDark: true, colors: darkScheme, stampColors: darkStampColors };
/** Provide it around content on `brandBackground`, and every component adapts. */
export const brandTheme: Theme = {
  isDark: true,
  colors: brandScheme,
  stampColors: darkStampColors,
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. They are built once per theme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
) {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
