/** Values for the `boxShadow` style. */
export const shadows = {
  segment: '0 1px 3px rgba(0, 0, 0, 0.12)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.18)',
} as const;
