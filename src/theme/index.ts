export type { ColorName } from './colors';
export { selectGradientName, type GradientName } from './gradients';
export * from './illustrations';
export * from './radius';
export * from './shadows';
export * from './spacing';
export * from './ThemeProvider';
export * from './typography';
