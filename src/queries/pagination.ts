import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { queryClient } from './queryClient';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | undefined;

export type PaginatedQuery<Item, ItemPage extends Page<Item> = Page<Item>> = UseInfiniteQueryResult<
  InfiniteData<ItemPage>
>;

type PaginatedQueryOptions<ItemPage> = Pick<
  UseInfiniteQueryOptions<ItemPage, Error, InfiniteData<ItemPage>, QueryKey, Cursor>,
  'queryKey' | 'enabled' | 'meta' | 'gcTime' | 'staleTime' | 'placeholderData'
> & { fetchPage(cursor: Cursor): Promise<ItemPage> };

export function usePaginatedQuery<ItemPage extends Page<unknown>>({
  fetchPage,
  ...options
}: PaginatedQueryOptions<ItemPage>): UseInfiniteQueryResult<InfiniteData<ItemPage>> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page: ItemPage) => page.nextCursor,
  });
}

export function isPaginatedData(data: unknown): data is InfiniteData<Page<unknown>> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

export function getPaginatedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Applies `updateItems` to each page of every cached list whose key starts with `queryKey`. */
export function updateCachedLists<Item>(queryKey: QueryKey, updateItems: (items: Item[]) => Item[]): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey, predicate: (query) => isPaginatedData(query.state.data) },
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })) },
  );
}
