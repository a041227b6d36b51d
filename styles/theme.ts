import {StyleSheet, useColorScheme} from 'react-native';
import {darkColors, lightColors, type ColorName, type Colors} from './tokens';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const toneColors: Record<
  Tone,
  {foreground: ColorName; background: ColorName}
> = {
  neutral: {foreground: 'textSecondary', background: 'surfaceMuted'},
  primary: {foreground: 'primary', background: 'primaryTint'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
};

export const useIsDarkMode = (): boolean => useColorScheme() === 'dark';

export const useColors = (): Colors =>
  useIsDarkMode() ? darkColors : lightColors;

/** Returns a hook that selects the style sheet for the system colour scheme. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (colors: Colors) => Styles,
): (() => Styles) => {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
};
