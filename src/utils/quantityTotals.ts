/** Adds, converts and compares the quantities of one food. */
import type { Food, Unit } from '../services/types';
import type { Lexicon } from './Lexicon';
import { isMetricUnit, parseNumber, type Quantity } from './quantities';
import { sortByKey } from './sortByKey';
import { normalizeText } from './text';

/** An amount without a unit, as in "4 limes", counts pieces. */
export const PIECE_SPELLING = '개';
const BASE_SPELLING_BY_DIMENSION: Partial<Record<string, string>> = {
  mass: 'g',
  volume: 'ml',
};
const ROUNDING_ERROR = 1e-6;
/** The weight of a piece or a spoon is an average, so a smaller share of the need is not a known shortfall. */
const CONVERSION_TOLERANCE = 0.1;

/** A positive quantity, in grams, in milliliters, or in its own unit if that converts to neither. */
interface Measure {
  /** Measures with the same scale can be added. */
  scale: string;
  value: number;
  spelling: string;
  /** The `value` of one unit. */
  unitSize: number;
  unit: Unit | undefined;
}

/** A range counts as its upper bound, so that the cook buys enough. */
function toMeasures(
  quantities: readonly Quantity[],
  lexicon: Lexicon,
): Measure[] {
  return quantities.flatMap(({ amount, amountMax, unit: spelling }) => {
    if (!amount) {
      return [];
    }
    const unit = lexicon.findUnit(spelling || PIECE_SPELLING);
    const baseSpelling = unit && BASE_SPELLING_BY_DIMENSION[unit.dimension];
    const unitSize = (baseSpelling && unit.size) || 1;
    const scale = baseSpelling ?? unit?.id ?? normalizeText(spelling);
    const value = (amountMax ?? amount) * unitSize;
    return [{ scale, value, spelling, unitSize, unit }];
  });
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function isMultipleOf(step: number, amount: number): boolean {
  return Math.abs(amount / step - Math.round(amount / step)) < ROUNDING_ERROR;
}

/**
 * Expresses `value` in the largest unit of `measures` that shows it exactly, or in their only spoon, cup or
 * count unit. All `measures` have one scale.
 */
function expressValue(value: number, measures: Measure[]): Quantity {
  const hasOneUnit = new Set(measures.map(each => each.unitSize)).size === 1;
  const measure = sortByKey(measures, ({ unitSize }) => -unitSize).find(
    ({ spelling, unitSize }) =>
      (hasOneUnit && !isMetricUnit(spelling)) ||
      isMultipleOf(0.1, value / unitSize),
  );
  return measure
    ? { amount: value / measure.unitSize, unit: measure.spelling }
    : { amount: value, unit: measures[0]?.scale ?? '' };
}

function totalMeasures(measures: Measure[], factor = 1): Quantity[] {
  return [...new Set(measures.map(({ scale }) => scale))].map(scale => {
    const addends = measures.filter(measure => measure.scale === scale);
    const sum = sumValues(addends.map(({ value }) => value));
    return expressValue(sum * factor, addends);
  });
}

/** Returns one total for each group of compatible units. "약간" and the like remain only if nothing has an amount. */
export function sumQuantities(
  quantities: readonly Quantity[],
  lexicon: Lexicon,
): Quantity[] {
  const measures = toMeasures(quantities, lexicon);
  return measures.length > 0
    ? totalMeasures(measures)
    : quantities
        .filter(({ amount, unit }) => amount === null && unit !== '')
        .slice(0, 1)
        .map(({ unit }) => ({ amount: null, unit }));
}

/** Returns NaN if the weight of the measure's unit is unknown for `food`. */
function weighMeasure({ value, unit }: Measure, food: Food | undefined) {
  switch (unit?.dimension) {
    case 'mass':
      return value;
    case 'volume':
      return value * (food?.gramsPerMl ?? 1);
    default:
      return (
        value *
        (food?.unitWeights.find(({ unitId }) => unitId === unit?.id)?.grams ??
          NaN)
      );
  }
}

/** The weight of those `quantities` that can be converted; 0 if none can. */
export function estimateGrams(
  quantities: readonly Quantity[],
  food: Food | undefined,
  lexicon: Lexicon,
): number {
  return sumValues(
    toMeasures(quantities, lexicon).map(
      measure => weighMeasure(measure, food) || 0,
    ),
  );
}

/** Returns `need` minus `stock` in the units of `need`. Empty if the stock suffices or the two cannot be compared. */
export function findShortfall(
  need: readonly Quantity[],
  stock: readonly Quantity[],
  food: Food | undefined,
  lexicon: Lexicon,
): Quantity[] {
  const needMeasures = toMeasures(need, lexicon);
  const stockMeasures = toMeasures(stock, lexicon);
  const scales = new Set(
    [...needMeasures, ...stockMeasures].map(({ scale }) => scale),
  );
  const hasOneScale = scales.size === 1;
  const getTotal = (measures: Measure[]) =>
    sumValues(
      measures.map(each =>
        hasOneScale ? each.value : weighMeasure(each, food),
      ),
    );
  const missingShare = 1 - getTotal(stockMeasures) / getTotal(needMeasures);
  const tolerance = hasOneScale ? ROUNDING_ERROR : CONVERSION_TOLERANCE;
  // An unknown weight makes `missingShare` NaN, which fails the comparison.
  return missingShare > tolerance
    ? totalMeasures(needMeasures, missingShare)
    : [];
}

/** Reads a number followed by a known unit, such as "500 g" or "2개". */
export function parseQuantity(text: string, lexicon: Lexicon): Quantity | null {
  const [, numberText = '', unit = ''] =
    /^([\d.,/]+)\s*(\D+)$/.exec(text.trim()) ?? [];
  const amount = parseNumber(numberText);
  return amount !== null && lexicon.findUnit(unit) ? { amount, unit } : null;
}
