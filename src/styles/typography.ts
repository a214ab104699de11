import type { TextStyle } from 'react-native';

/** The PostScript name and the file name. With a fontWeight, Android would look for another file. */
export const headingFontFamily = 'Comfortaa-Bold';

export const textVariants = {
  display: { fontFamily: headingFontFamily, fontSize: 36, lineHeight: 46 },
  title: { fontFamily: headingFontFamily, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: headingFontFamily, fontSize: 22, lineHeight: 29 },
  subheading: { fontFamily: headingFontFamily, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: headingFontFamily, fontSize: 16, lineHeight: 22 },
  buttonSmall: { fontFamily: headingFontFamily, fontSize: 14, lineHeight: 19 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  bodySmall: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  code: { fontSize: 34, lineHeight: 42, fontWeight: '700', letterSpacing: 4 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
