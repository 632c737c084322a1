import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONTS = {
  JakartaSemiBold: PlusJakartaSans_600SemiBold,
  JakartaExtraBold: PlusJakartaSans_800ExtraBold,
};

const plain = { fontFamily: 'JakartaSemiBold' };
const heavy = { fontFamily: 'JakartaExtraBold' };

export const TYPE = {
  display: { ...heavy, fontSize: 48, lineHeight: 58, letterSpacing: -1 },
  title: { ...heavy, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  heading: { ...heavy, fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  subheading: { ...heavy, fontSize: 19, lineHeight: 25 },
  cardTitle: { ...heavy, fontSize: 17, lineHeight: 22 },
  strong: { ...heavy, fontSize: 15, lineHeight: 21 },
  body: { ...plain, fontSize: 15, lineHeight: 21 },
  input: { ...plain, fontSize: 17 },
  caption: { ...plain, fontSize: 13, lineHeight: 18 },
  capitals: {
    ...heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TypeRole = keyof typeof TYPE;
