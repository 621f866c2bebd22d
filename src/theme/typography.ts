import { StyleSheet, type TextStyle } from 'react-native';

export const fontFamily = 'Pretendard';

const createTextStyle = (
  fontSize: number,
  lineHeight: number,
  fontWeight: '500' | '600' | '700',
) => ({ fontFamily, fontSize, lineHeight, fontWeight }) satisfies TextStyle;

export const typography = StyleSheet.create({
  display: createTextStyle(28, 38, '700'),
  title: createTextStyle(24, 32, '700'),
  heading: createTextStyle(20, 28, '700'),
  section: createTextStyle(17, 24, '700'),
  bodyStrong: createTextStyle(16, 22, '600'),
  body: createTextStyle(16, 24, '500'),
  label: createTextStyle(14, 20, '600'),
  secondary: createTextStyle(13, 18, '500'),
  badge: createTextStyle(12, 16, '600'),
});

export type TextVariant = keyof typeof typography;
