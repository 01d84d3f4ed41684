import type { Membership } from '@muselet/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { LaunchScreen } from '../components/shell/LaunchScreen';
import { useLoadedValue } from '../hooks/useLoadedValue';
import { loadShopRuntime, type ShopRuntime } from '../stores/shopRuntime';
import { startShopSync } from '../stores/shopSync';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';
import { ShopContext } from './ShopContext';

/** Queries run offline too: some fall back to the device's data, and the others must show their error. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false } },
  });
}

/** Refetches the visible queries when the shop's data or the connection changes. Returns the function that stops. */
function invalidateOnChanges({ puller, sync, outbox }: ShopRuntime, queryClient: QueryClient): () => void {
  const invalidateIf = (hasChanged: boolean): void => {
    if (hasChanged)
      void queryClient.invalidateQueries({ predicate: (query) => query.meta?.isIndependentOfSync !== true });
  };
  const unsubscribers = [
    puller.cursor.subscribe((cursor, previous) => invalidateIf(cursor.revision !== previous.revision)),
    sync.store.subscribe((status, previous) => invalidateIf(status.isOffline !== previous.isOffline)),
    outbox.store.subscribe(({ entries }, previous) => invalidateIf(entries.length > previous.entries.length)),
  ];
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}

/** Give it the member's id as `key`: it loads one shop, once. */
export function ShopProvider({
  membership,
  children,
}: {
  membership: Membership;
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const session = useSession();
  const [queryClient] = useState(createQueryClient);
  const runtime = useLoadedValue(() => loadShopRuntime(services, session, membership));

  useEffect(() => {
    if (runtime === null) return undefined;
    const stopSync = startShopSync(runtime, session);
    const stopInvalidating = invalidateOnChanges(runtime, queryClient);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void runtime.sync.syncNow();
    });
    return () => {
      stopSync();
      stopInvalidating();
      appStateSubscription.remove();
      queryClient.clear();
    };
  }, [runtime, session, queryClient]);

  if (runtime === null) return <LaunchScreen />;
  return (
    <ShopContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ShopContext>
  );
}
