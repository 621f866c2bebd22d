import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export interface AlternativesQuery {
  /** The ingredient. */
  name: string;
  /** A brand or company as typed, or empty. */
  brand: string;
  /** The quantity needed, or 0 if it is unknown. */
  grams: number;
}

export interface ProductSource {
  findAlternatives(query: AlternativesQuery): Promise<Schemas['Alternatives']>;
}

export function createHttpProductSource(http: HttpClient): ProductSource {
  return {
    findAlternatives: async params =>
      (await http.get('/products/alternatives', { params })).data,
  };
}
