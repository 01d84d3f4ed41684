import type { ReactNode } from 'react';
import { useShopRuntime } from '../../context/ShopContext';
import { ErrorState } from './EmptyState';
import { Skeleton, type SkeletonKind } from './Skeleton';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeleton?: SkeletonKind;
  children: (data: Data) => ReactNode;
}

/** Shows the loading state, the error state or the data of `query`. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactNode {
  const { sync } = useShopRuntime();
  if (query.data !== undefined) return children(query.data);
  if (query.error === null) return <Skeleton kind={skeleton} />;
  return <ErrorState error={query.error} onRetry={() => sync.syncNow().then(() => query.refetch())} />;
}
