import type { TextStyle } from 'react-native';

/** Each weight is a font family of its own: set `fontFamily`, never `fontWeight`. */
export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  serif: 'SourceSerif4_400Regular',
  serifSemiBold: 'SourceSerif4_600SemiBold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 17 },
  micro: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
  overline: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 17, letterSpacing: 0.6, textTransform: 'uppercase' },
  serifTitle: { fontFamily: FONTS.serifSemiBold, fontSize: 25, lineHeight: 32 },
  serifHeading: { fontFamily: FONTS.serifSemiBold, fontSize: 18, lineHeight: 24 },
  serifBody: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 27 },
  serifQuote: { fontFamily: FONTS.serif, fontSize: 16, lineHeight: 23 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
