import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { describeError } from '../../utils/descriptions';
import { Button } from './Button';
import { ErrorState } from './EmptyState';
import { Notice } from './Notice';
import { InlineSkeleton, Skeleton, type SkeletonKind } from './Skeleton';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeleton?: SkeletonKind;
  children: (data: Data) => ReactNode;
}

/** Retry syncs first, since some queries do not ask a server that the last sync found unavailable. */
export function QueryError({ error, refetch }: Omit<QueryContentProps<unknown>['query'], 'data'>): ReactNode {
  const { sync } = useShopRuntime();
  return <ErrorState error={error} onRetry={() => sync.syncNow().then(() => refetch())} />;
}

/** Shows the loading state, the error state or the data of `query`. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error === null) return <Skeleton kind={skeleton} />;
  return <QueryError error={query.error} refetch={query.refetch} />;
}

/** The state of a `query` that fills only part of a screen. `emptyMessage` is shown once the query has data. */
export function InlineQueryStatus({
  query,
  emptyMessage,
  errorTitle,
}: Pick<QueryContentProps<unknown>, 'query'> & {
  emptyMessage: string | false;
  errorTitle?: string;
}): ReactNode {
  const { t } = useLocale();
  if (query.data !== undefined) return emptyMessage && <Notice tone="neutral" message={emptyMessage} />;
  if (query.error === null) return <InlineSkeleton />;
  return (
    <Notice tone="warning" title={errorTitle} message={describeError(query.error, t)}>
      <Button
        label={t('common.retry')}
        variant="white"
        tone="warning"
        isCompact
        onPress={() => query.refetch()}
      />
    </Notice>
  );
}
