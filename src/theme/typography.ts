import type { TextStyle } from 'react-native';

export const FONT_FAMILY = {
  handwriting: 'Caveat_700Bold',
  regular: 'NotoSans_400Regular',
  semibold: 'NotoSans_600SemiBold',
} as const;

/** `display` and `heading` are handwritten: use them for the app's own words, never for a user's content. */
export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILY.handwriting, fontSize: 40, lineHeight: 48 },
  heading: { fontFamily: FONT_FAMILY.handwriting, fontSize: 26, lineHeight: 32 },
  figure: { fontFamily: FONT_FAMILY.semibold, fontSize: 28, lineHeight: 36, fontVariant: ['tabular-nums'] },
  title: { fontFamily: FONT_FAMILY.semibold, fontSize: 19, lineHeight: 26 },
  reading: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 24 },
  readingStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
