/** The same in light and dark. */
export const fixedColors = {
  brandBackground: '#07393D',
  brandTextMuted: '#B5D6D5',
  highlight: '#F5B13D',
  turquoise: '#40E0D0',
  cream: '#FBF6EA',
  white: '#FFFFFF',
  position: '#2F6BFF',
  scrim: 'rgba(4, 20, 22, 0.6)',
  shadow: 'rgba(4, 20, 22, 0.22)',
};

export const lightScheme = {
  ...fixedColors,
  primary: '#00737A',
  onPrimary: '#FFFFFF',
  primaryTint: '#DDF5F2',
  background: '#FFFFFF',
  surface: '#F5F7F7',
  border: '#E1E6E8',
  inputBorder: '#7C8A91',
  text: '#111B1F',
  textMuted: '#58646B',
  pointsText: '#8A5200',
  pointsTint: '#FFF1D6',
  success: '#1B7340',
  successTint: '#E2F4E9',
  danger: '#B4232F',
  dangerTint: '#FDE9EA',
  passportBackground: '#FBF6EA',
};

export type ColorScheme = typeof lightScheme;
export type ColorName = keyof ColorScheme;

export const darkScheme: ColorScheme = {
  ...fixedColors,
  primary: '#40E0D0',
  onPrimary: '#04292C',
  primaryTint: '#12383A',
  background: '#101214',
  surface: '#1A1F23',
  border: '#2B3137',
  inputBorder: '#6B7880',
  text: '#F3F6F7',
  textMuted: '#A5B1B8',
  pointsText: '#FFC55C',
  pointsTint: '#3A2C10',
  success: '#5FD38D',
  successTint: '#14321F',
  danger: '#FF8A8F',
  dangerTint: '#3B1A1D',
  passportBackground: '#1D1C19',
};

/** For content on `brandBackground`. */
export const brandScheme: ColorScheme = {
  ...darkScheme,
  background: fixedColors.brandBackground,
  surface: '#0F474B',
  border: '#1F585C',
  primaryTint: '#14555A',
  text: fixedColors.white,
  textMuted: fixedColors.brandTextMuted,
  pointsText: fixedColors.highlight,
};

export const lightStampColors = ['#00737A', '#B23A2E', '#2F4B9A', '#4A6F1F', '#9A5B00', '#7A3A82'];
export const darkStampColors = ['#40E0D0', '#FF9184', '#9DB4FF', '#A9D46F', '#FFC55C', '#DDA0E6'];

/** Returns a six-digit hex color at 14% opacity. */
export function toTint(hexColor: string): string {
  return `${hexColor}24`;
}

/** The text and background colors of a status. */
export const toneColors = {
  neutral: { foreground: 'textMuted', background: 'border' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  points: { foreground: 'pointsText', background: 'pointsTint' },
  success: { foreground: 'success', background: 'successTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof toneColors;
