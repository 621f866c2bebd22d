export const radius = {
  badge: 8,
  tile: 12,
  control: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;
