import type { TextStyle } from 'react-native';

export const fontFamilies = {
  display: 'BarlowCondensed_700Bold',
  displayItalic: 'BarlowCondensed_800ExtraBold_Italic',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

function createDisplayStyle(fontSize: number, fontFamily: string = fontFamilies.display): TextStyle {
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.18), fontVariant: ['tabular-nums'] };
}

export const textStyles = {
  liveMetric: createDisplayStyle(76),
  slogan: createDisplayStyle(56, fontFamilies.displayItalic),
  hero: createDisplayStyle(40),
  title: createDisplayStyle(34),
  cardTitle: createDisplayStyle(28),
  cardTitleSmall: createDisplayStyle(22),
  wordmark: createDisplayStyle(28, fontFamilies.displayItalic),
  numeral: createDisplayStyle(18),
  unit: createDisplayStyle(14),
  section: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fontFamilies.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
