import type { Api, RouteInput, RouteName, RouteOutput } from '@muselet/domain';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useShopRuntime } from '../context/ShopContext';
import type { ShopRuntime } from '../stores/shopRuntime';

// Queries subscribe only while their screen is focused, so a sale does no work for the screens behind the Register.

type QueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'refetchInterval' | 'gcTime' | 'meta' | 'placeholderData'
>;

export function useShopQuery<Data>(
  queryKey: QueryKey,
  fetchData: (runtime: ShopRuntime) => Promise<Data>,
  options?: QueryOptions<Data>,
): UseQueryResult<Data> {
  const runtime = useShopRuntime();
  return useQuery({ queryKey, queryFn: () => fetchData(runtime), subscribed: useIsFocused(), ...options });
}

export function useRouteQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options?: QueryOptions<RouteOutput<Name>>,
): UseQueryResult<RouteOutput<Name>> {
  return useShopQuery([name, input], ({ api }) => api.request(name, input), options);
}

/** `fetchPage` receives the previous page's `nextCursor`, or undefined for the first page. */
export function usePagedQuery<Page extends { nextCursor: number | null }>(
  queryKey: QueryKey,
  fetchPage: (runtime: ShopRuntime, before: number | undefined) => Promise<Page>,
): UseInfiniteQueryResult<InfiniteData<Page>> {
  const runtime = useShopRuntime();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(runtime, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    subscribed: useIsFocused(),
  });
}

/** Returns `api.request` for a route that changes data. Once it succeeds, the device syncs and visible queries refetch. */
export function useRouteMutation(): Api['request'] {
  const { api, sync, outbox } = useShopRuntime();
  const queryClient = useQueryClient();
  return async (name, input) => {
    // The request may refer to a record that is still in the outbox.
    if (outbox.store.getState().entries.some(({ syncState }) => syncState === 'local')) await sync.syncNow();
    const output = await api.request(name, input);
    await sync.syncNow();
    await queryClient.invalidateQueries();
    return output;
  };
}
