import type { TextStyle } from 'react-native';

/** Each weight is a family of its own. Setting `fontWeight` as well makes Android fall back to the system font. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  wordmark: 'GrandHotel-Regular',
} as const;

/** The largest text size that the layouts support. iOS offers sizes up to 3.6. */
export const MAX_FONT_SCALE = 2;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  largeTitle: createTextStyle(fonts.bold, 28, 34, -0.5),
  title: createTextStyle(fonts.bold, 22, 28, -0.3),
  sheetTitle: createTextStyle(fonts.semiBold, 18, 24, -0.1),
  heading: createTextStyle(fonts.bold, 17, 22, -0.1),
  headline: createTextStyle(fonts.semiBold, 17, 22),
  bodyLarge: createTextStyle(fonts.regular, 17, 24),
  body: createTextStyle(fonts.regular, 15, 21),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 21),
  footnote: createTextStyle(fonts.regular, 13, 18),
  footnoteMedium: createTextStyle(fonts.medium, 13, 18),
  label: createTextStyle(fonts.semiBold, 13, 18),
  caption: createTextStyle(fonts.regular, 12, 16),
  captionStrong: createTextStyle(fonts.semiBold, 12, 16),
};

export type TextVariant = keyof typeof typography;
