export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const sizes = {
  control: 52,
  touchTarget: 44,
  tile: 40,
  header: 56,
} as const;
