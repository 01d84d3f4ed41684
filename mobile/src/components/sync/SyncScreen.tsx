import { joinParts } from '@muselet/domain';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useShop, useShopRuntime } from '../../context/ShopContext';
import { ignoreError } from '../../services/appError';
import { describeError } from '../../utils/descriptions';
import { Button, CardList, EmptyState, Footer, insertGroupTitles, Notice, Screen } from '../ui';
import { OutboxEntryRow } from './OutboxEntryRow';

export function SyncScreen(): ReactNode {
  const { t, format } = useLocale();
  const { outbox, sync, snapshots } = useShopRuntime();
  const { timeZone } = useShop();
  const { entries } = useStore(outbox.store);
  const status = useStore(sync.store);
  // After a restart, the stored Day report tells when the server last answered, to within a few minutes.
  const storedContactAt = useStore(snapshots.dayReport, ({ report }) => report?.generatedAt ?? null);
  const lastSyncedAt = status.lastSyncedAt ?? storedContactAt;

  const rejectedEntries = entries.filter((entry) => entry.syncState === 'error');
  const waitingEntries = entries.filter((entry) => entry.syncState === 'local');
  const lastSync =
    lastSyncedAt === null
      ? t('sync.never')
      : t('sync.lastSync', { time: format.dateAtTime(lastSyncedAt, timeZone) });
  const problem = joinParts(
    [
      status.error !== null && describeError(status.error, t),
      outbox.unreadableCount > 0 && t('sync.unreadable', { count: outbox.unreadableCount }),
    ],
    ' ',
  );

  // Once the rejections have been seen here, the Register stops announcing them.
  useEffect(() => {
    outbox.acknowledgeRejected().catch(ignoreError);
  }, [outbox, rejectedEntries.length]);

  async function retrySync(): Promise<void> {
    await outbox.requeueRejected();
    await sync.syncNow();
  }

  return (
    <Screen section="register" title={t('sync.title')}>
      {rejectedEntries.length + waitingEntries.length === 0 ? (
        <EmptyState
          icon={problem ? 'cloud-offline-outline' : 'cloud-done-outline'}
          tone={problem ? 'warning' : 'success'}
          title={t('sync.emptyTitle')}
          message={joinParts([lastSync, problem], '\n')}
        />
      ) : (
        <CardList
          header={
            <Notice
              tone={problem ? 'warning' : 'neutral'}
              icon="sync"
              message={joinParts([lastSync, problem], '\n')}
            />
          }
          rows={insertGroupTitles([...rejectedEntries, ...waitingEntries], ({ syncState }) =>
            syncState === 'error'
              ? t('sync.rejectedCount', { count: rejectedEntries.length })
              : t('sync.waitingCount', { count: waitingEntries.length }),
          )}
          getKey={(entry) => String(entry.sequence)}
          renderRow={(entry) => <OutboxEntryRow entry={entry} />}
        />
      )}
      <Footer>
        <Button
          label={problem || rejectedEntries.length > 0 ? t('common.retry') : t('sync.syncNow')}
          icon="refresh"
          onPress={retrySync}
        />
      </Footer>
    </Screen>
  );
}
