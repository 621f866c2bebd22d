import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export async function fetchLexicon(
  http: HttpClient,
): Promise<Schemas['Lexicon']> {
  return (await http.get('/foods/lexicon')).data;
}
