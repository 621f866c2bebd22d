const chartColors = {
  carbohydrate: '#34D399',
  protein: '#60A5FA',
  fat: '#F472B6',
  rating: '#FBBF24',
};

export const lightColors = {
  ...chartColors,
  primary: '#D9362F',
  onPrimary: '#FFFFFF',
  primaryText: '#C22E28',
  primaryContainer: '#FFF1EF',
  surface: '#FFFFFF',
  surfaceVariant: '#F6F5F3',
  /** Sheets, dialogs and the selected segment. */
  surfaceRaised: '#FFFFFF',
  outline: '#E7E5E2',
  /** The border of an unselected control. */
  outlineStrong: '#949494',
  text: '#171717',
  textSecondary: '#6B6B6B',
  successText: '#15803D',
  successContainer: '#EAF8EF',
  warningText: '#A14A06',
  warningContainer: '#FFF4E0',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...chartColors,
  primary: '#FF7B72',
  onPrimary: '#141414',
  primaryText: '#FF7B72',
  primaryContainer: '#38201E',
  surface: '#141414',
  surfaceVariant: '#1F1F1F',
  surfaceRaised: '#181818',
  outline: '#2E2E2E',
  outlineStrong: '#707070',
  text: '#F2F2F2',
  textSecondary: '#A6A6A6',
  successText: '#5FD68B',
  successContainer: '#16301F',
  warningText: '#FFC266',
  warningContainer: '#382B14',
  scrim: 'rgba(0, 0, 0, 0.65)',
};
