import {
  infiniteQueryOptions,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';

/** Null for the first page. */
export type Cursor = string | null;

export interface Page<Item> {
  results: Item[];
  nextCursor: Cursor;
}

export function createPagedQueryOptions<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as Cursor,
    getNextPageParam: page => page.nextCursor,
    select: joinPages<Item>,
  });
}

function joinPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.results);
}

export function keepFirstPage<PageData, PageParam>({
  pages,
  pageParams,
}: InfiniteData<PageData, PageParam>): InfiniteData<PageData, PageParam> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}
