import { useQuery } from '@tanstack/react-query';

import { fetchLexicon } from '../services/lexiconService';
import { persistedQueryOptions } from '../services/queryClient';
import type { Schemas } from '../services/types';
import { useHttpClient } from '../session/contexts';
import { Lexicon } from '../utils/Lexicon';

const STALE_TIME_MS = 24 * 60 * 60 * 1000;
const emptyLexicon = new Lexicon({
  foods: [],
  units: [],
  preparationWords: [],
});
// `select` runs for each component, and every one of them shares the same indexes.
const lexiconByResponse = new WeakMap<Schemas['Lexicon'], Lexicon>();

function selectLexicon(response: Schemas['Lexicon']): Lexicon {
  const lexicon = lexiconByResponse.get(response) ?? new Lexicon(response);
  lexiconByResponse.set(response, lexicon);
  return lexicon;
}

/** Empty until the first download, when names match only by spelling. */
export function useLexicon(): Lexicon {
  const http = useHttpClient();
  const { data } = useQuery({
    ...persistedQueryOptions,
    queryKey: ['lexicon'],
    queryFn: () => fetchLexicon(http),
    select: selectLexicon,
    staleTime: STALE_TIME_MS,
  });
  return data ?? emptyLexicon;
}
