export interface Quantity {
  amount: number | null;
  amountMax?: number | null;
  unit: string;
}

const FRACTION_TOLERANCE = 0.005;
const FRACTIONS = [
  { value: 1 / 4, glyph: '¼', text: '1/4' },
  { value: 1 / 3, glyph: '⅓', text: '1/3' },
  { value: 1 / 2, glyph: '½', text: '1/2' },
  { value: 2 / 3, glyph: '⅔', text: '2/3' },
  { value: 3 / 4, glyph: '¾', text: '3/4' },
];

/** Scale from the recipe's own amounts each time: only formatting rounds. */
export function scaleQuantity<Scaled extends Quantity>(
  quantity: Scaled,
  factor: number,
): Scaled {
  const { amount, amountMax } = quantity;
  return {
    ...quantity,
    amount: amount === null ? null : amount * factor,
    amountMax: amountMax ? amountMax * factor : null,
  };
}

/** Rounds to one decimal, or to one significant digit where that would show a nonzero value as 0. */
export function formatNumber(value: number): string {
  const rounded = Math.round(value * 10) / 10 || Number(value.toPrecision(1));
  const [integerPart = '', decimalPart] = String(rounded).split('.');
  return [integerPart.replace(/\B(?=(\d{3})+$)/g, ','), decimalPart]
    .filter(Boolean)
    .join('.');
}

export function formatInteger(value: number): string {
  return formatNumber(Math.round(value));
}

/** A metric amount shows as a decimal, never as a fraction. */
export function isMetricUnit(unit: string): boolean {
  return /^(m?g|kg|m?l|cc)$/i.test(unit);
}

function formatAmount(amount: number, unit: string): string {
  const wholePart = Math.floor(amount);
  const fraction = FRACTIONS.find(
    ({ value }) => Math.abs(amount - wholePart - value) < FRACTION_TOLERANCE,
  );
  return fraction && !isMetricUnit(unit)
    ? `${wholePart || ''}${fraction.glyph}`
    : formatNumber(amount);
}

/** For example "200 g", "½개", "2~3큰술", or "약간" for a unit without an amount. */
export function formatQuantity({ amount, amountMax, unit }: Quantity): string {
  if (amount === null) {
    return unit;
  }
  const isLatinUnit = /^[a-z]/i.test(unit);
  const bounds = amountMax ? [amount, amountMax] : [amount];
  return (
    bounds
      .map(bound => formatAmount(bound, unit))
      .join(isLatinUnit ? '–' : '~') +
    (isLatinUnit || unit.includes(' ') ? ' ' : '') +
    unit
  );
}

/** Reads "2", "0.5", "0,5", "1,200", "1/2", "1 1/2", "1과 1/2" or "1½". Returns null for anything else. */
export function parseNumber(text: string): number | null {
  // NFKC alone would turn 1½ into 11/2.
  const normalized = text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace('⁄', '/')
    .replace(/(\d),(?=\d{3}(?!\d))/g, '$1')
    .replace(',', '.')
    .trim();
  if (/^(\d+\.?\d*|\.\d+)$/.test(normalized)) {
    return Number(normalized);
  }
  const [, wholePart = '0', numerator, denominator] =
    /^(?:(\d+)[\s과와]+)?(\d+)\s*\/\s*(\d+)$/.exec(normalized) ?? [];
  return Number(denominator) > 0
    ? Number(wholePart) + Number(numerator) / Number(denominator)
    : null;
}

/** Reads a number, a range such as "2~3", or nothing. Returns null if `text` is none of them. */
export function parseAmountRange(
  text: string,
): { amount: number | null; amountMax: number | null } | null {
  if (text.trim() === '') {
    return { amount: null, amountMax: null };
  }
  const [amount = null, amountMax, ...extraBounds] = text
    .split(/[~～–-]/)
    .map(parseNumber);
  if (
    amount === null ||
    amountMax === null ||
    extraBounds.length > 0 ||
    (amountMax !== undefined && amountMax <= amount)
  ) {
    return null;
  }
  return { amount, amountMax: amountMax ?? null };
}

/** The text of an amount field. `parseAmountRange` reads it back without loss. */
export function toAmountInput({
  amount,
  amountMax,
}: Omit<Quantity, 'unit'>): string {
  const toBoundText = (bound: number) =>
    FRACTIONS.find(({ value }) => Math.abs(bound - value) < 0.0005)?.text ??
    String(Number(bound.toFixed(4)));
  return amount === null
    ? ''
    : (amountMax ? [amount, amountMax] : [amount]).map(toBoundText).join('~');
}
