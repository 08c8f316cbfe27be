import type { TextStyle } from 'react-native';

/** Each weight is its own family: Android ignores a bundled font once `fontWeight` is set. */
export const FONT_FAMILY = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  mono: 'JetBrainsMono-Medium',
} as const;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONT_FAMILY.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  section: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: FONT_FAMILY.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
/** The limit for text in bars and controls that share one line. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
