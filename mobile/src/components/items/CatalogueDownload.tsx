import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { Caption, Column, ErrorState, ProgressBar, Skeleton } from '../ui';

export function useIsCatalogueDownloaded(): boolean {
  return useStore(useShopRuntime().puller.cursor, (cursor) => cursor.isComplete);
}

/** A strip that shows the first download while the items that have arrived are already usable. */
export function DownloadProgress(): ReactNode {
  const { t, format } = useLocale();
  const { cachedCount, serverCount } = useStore(useShopRuntime().puller.cursor);
  const label = t('items.downloading', {
    done: format.integer(cachedCount),
    total: format.integer(Math.max(cachedCount, serverCount)),
  });
  if (serverCount === 0) return null;
  return (
    <Column gap="xs" style={styles.progress}>
      <Caption>{label}</Caption>
      <ProgressBar label={label} fraction={cachedCount / serverCount} />
    </Column>
  );
}

/** Shows `children`, an empty state, only once the first download has proven that the list is empty. */
export function AfterDownload({ children }: { children: ReactNode }): ReactNode {
  const { sync } = useShopRuntime();
  const error = useStore(sync.store, (status) => status.error);
  if (useIsCatalogueDownloaded()) return children;
  return error === null ? (
    <Skeleton kind="table" />
  ) : (
    <ErrorState error={error} onRetry={() => sync.syncNow()} />
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md } });
