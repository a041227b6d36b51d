export const lightColors = {
  background: '#f5f8fd',
  surface: '#ffffff',
  surfaceMuted: '#eaf0f9',
  border: '#e2e8f2',
  text: '#111827',
  textSecondary: '#566175',
  heading: '#003470',
  primary: '#1d4ed8',
  onPrimary: '#ffffff',
  primaryTint: '#dbeafe',
  success: '#0b7a55',
  successTint: '#d9f5e8',
  warning: '#92580a',
  warningTint: '#fef1cf',
  danger: '#c0233c',
  dangerTint: '#fde5e8',
  controlTrack: '#8794ab',
  controlThumb: '#ffffff',
  scrim: 'rgba(13, 20, 36, 0.55)',
  shadow: 'rgba(20, 32, 74, 0.22)',
  toast: '#14204a',
  onToast: '#ffffff',
  toastAction: '#8ab4ff',
  toastError: '#ff97a6',
  work: {
    blue: '#2563eb',
    pink: '#db2777',
    teal: '#0b8378',
    violet: '#7c3aed',
    orange: '#c94a0a',
  },
};

export type Colors = typeof lightColors;
export type ColorName = Exclude<keyof Colors, 'work'>;

export const darkColors: Colors = {
  background: '#0d1424',
  surface: '#182238',
  surfaceMuted: '#232f4a',
  border: '#283653',
  text: '#eef2fa',
  textSecondary: '#a3b0c8',
  heading: '#eef2fa',
  primary: '#8ab4ff',
  onPrimary: '#0d1424',
  primaryTint: '#1d3263',
  success: '#5ee0ae',
  successTint: '#123a31',
  warning: '#fbcb63',
  warningTint: '#3d3014',
  danger: '#ff97a6',
  dangerTint: '#46202c',
  controlTrack: '#62739a',
  controlThumb: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.45)',
  toast: '#2b3d6b',
  onToast: '#ffffff',
  toastAction: '#a9c8ff',
  toastError: '#ff97a6',
  work: {
    blue: '#74a5ff',
    pink: '#f783bd',
    teal: '#3dd6c3',
    violet: '#b49bff',
    orange: '#fda262',
  },
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32} as const;

export const radius = {small: 8, control: 14, card: 20, pill: 999} as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.35;
export const MAX_FONT_SCALE = 2;
/** For text in bars and grids that cannot grow. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

// iOS resolves a font by its PostScript name, so weight is selected by family.
export const fontFamily = {
  medium: 'RoundedMplus1c-Medium',
  bold: 'RoundedMplus1c-Bold',
} as const;

export const typography = {
  largeTitle: {fontSize: 30, lineHeight: 38, fontFamily: fontFamily.bold},
  title: {fontSize: 22, lineHeight: 29, fontFamily: fontFamily.bold},
  headline: {fontSize: 17, lineHeight: 24, fontFamily: fontFamily.bold},
  body: {fontSize: 15, lineHeight: 22, fontFamily: fontFamily.medium},
  bodyBold: {fontSize: 15, lineHeight: 22, fontFamily: fontFamily.bold},
  caption: {fontSize: 13, lineHeight: 18, fontFamily: fontFamily.medium},
  captionBold: {fontSize: 13, lineHeight: 18, fontFamily: fontFamily.bold},
  badge: {fontSize: 12, lineHeight: 16, fontFamily: fontFamily.bold},
} as const;

export type TextVariant = keyof typeof typography;
