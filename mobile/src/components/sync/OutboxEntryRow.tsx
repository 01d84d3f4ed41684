import { joinParts } from '@muselet/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner, useShop } from '../../context/ShopContext';
import { useItem } from '../../hooks/useCatalogue';
import type { OutboxEntry, OutboxRecord } from '../../services/sync/outbox';
import { describeSale } from '../sales/saleDescriptions';
import { ListRow, type ListRowProps } from '../ui';
import { SyncStateBadge } from './SyncStateBadge';

function useRecordSummary(
  record: OutboxRecord,
): Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'value' | 'onPress'> {
  const locale = useLocale();
  const { t, format } = locale;
  const { timeZone } = useShop();
  const item = useItem(record.type === 'stockMove' ? record.data.itemId : record.data.id);
  const { type, data } = record;
  switch (type) {
    case 'sale':
      return {
        icon: 'receipt-outline',
        title: describeSale(data, locale),
        subtitle: format.dateTime(data.createdAt, timeZone),
        value: format.money(data.grossCents),
        onPress: () => router.push(`/sales/${data.id}`),
      };
    case 'cashMove':
      return {
        icon: 'wallet-outline',
        title: t(`cash.kinds.${data.kind}`),
        subtitle: data.reason,
        value: format.money(data.amountCents),
      };
    case 'stockMove':
      return {
        icon: 'cube-outline',
        title: t('sync.recordTypes.stockMove'),
        subtitle: item?.name,
        value: format.signedInteger(data.delta),
      };
    case 'item':
      return { icon: 'wine-outline', title: t('sync.recordTypes.item'), subtitle: data.name ?? item?.name };
    case 'customer':
      return { icon: 'person-outline', title: t('sync.recordTypes.customer'), subtitle: data.name };
    case 'photo':
      return { icon: 'image-outline', title: t('items.photo') };
    case 'pointsAdjustment':
      return {
        icon: 'star-outline',
        title: t('common.methods.points'),
        subtitle: data.reason,
        value: format.signedInteger(data.delta),
      };
    case 'receiptEmail':
      return { icon: 'mail-outline', title: t('sync.recordTypes.receiptEmail'), subtitle: data.email };
  }
}

export function OutboxEntryRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useLocale();
  const summary = useRecordSummary(entry.record);
  const waitsForOwner = !useIsOwner() && entry.isOwnerOnly;
  const reason =
    entry.rejectionCode === null
      ? waitsForOwner && t('sync.waitsForOwner')
      : t(`sync.rejectionCodes.${entry.rejectionCode}`);
  return (
    <ListRow
      {...summary}
      tone={entry.syncState === 'error' ? 'danger' : 'warning'}
      subtitle={joinParts([summary.subtitle, reason], '\n')}
      trailing={<SyncStateBadge syncState={entry.syncState} />}
    />
  );
}
