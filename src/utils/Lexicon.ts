import type { Food, Schemas, Unit } from '../services/types';
import { normalizeText } from './text';

/** Indexes the server's food names and units. */
export class Lexicon {
  /** The most frequently used first. */
  readonly foods: readonly Food[];
  readonly units: readonly Unit[];
  private readonly foodById: Map<string, Food>;
  private readonly foodByAlias: Map<string, Food>;
  private readonly unitBySpelling: Map<string, Unit>;
  private readonly preparationWords: Set<string>;

  constructor({ foods, units, preparationWords }: Schemas['Lexicon']) {
    this.foods = foods;
    this.units = units;
    this.foodById = new Map(foods.map(food => [food.id, food]));
    this.foodByAlias = new Map(
      foods.flatMap(food =>
        food.aliases.map(alias => [normalizeText(alias), food]),
      ),
    );
    this.unitBySpelling = new Map(
      units.flatMap(unit =>
        [unit.id, ...unit.spellings].map(spelling => [spelling, unit]),
      ),
    );
    this.preparationWords = new Set(preparationWords.map(normalizeText));
  }

  getFood(foodId: string | null | undefined): Food | undefined {
    return foodId ? this.foodById.get(foodId) : undefined;
  }

  /** Matches a whole name, with or without its preparation words; never a substring, so 파 is not 양파. */
  findFood(name: string): Food | undefined {
    return (
      this.foodByAlias.get(normalizeText(name)) ??
      this.foodByAlias.get(normalizeText(this.removePreparationWords(name)))
    );
  }

  /** Prefers the server's match. An ingredient that was edited offline has none yet. */
  findIngredientFood({
    name,
    foodId,
  }: {
    name: string;
    foodId?: string | null;
  }): Food | undefined {
    return this.getFood(foodId) ?? this.findFood(name);
  }

  /** The exact spelling comes first, because T is a tablespoon and t a teaspoon. */
  findUnit(spelling: string): Unit | undefined {
    return (
      this.unitBySpelling.get(spelling.trim()) ??
      this.unitBySpelling.get(normalizeText(spelling))
    );
  }

  /** Drops preparation words, unless they make a different food: crushed red pepper is not red pepper. */
  getPlainName(name: string): string {
    const plainName = this.removePreparationWords(name);
    return plainName === name ||
      this.findFood(plainName) === this.findFood(name)
      ? plainName
      : name;
  }

  removePreparationWords(name: string): string {
    const words = name.trim().split(/\s+/);
    return (
      words
        .filter(word => !this.preparationWords.has(normalizeText(word)))
        .join(' ') || name.trim()
    );
  }
}
