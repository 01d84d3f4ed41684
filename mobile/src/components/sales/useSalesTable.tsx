import { isRefund, joinParts } from '@muselet/domain';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import type { SaleView } from '../../stores/saleHistory';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import { AppText, type Table } from '../ui';
import { describeSaleMethods, describeSaleRow, describeSaleStatus } from './saleDescriptions';

export function useSalesTable(): Table<SaleView> {
  const locale = useLocale();
  const { t, format } = locale;
  const customers = useFocusedStore(useShopRuntime().customers.store).byId;
  return {
    title: t('sales.sale'),
    describeRow: (sale) => ({
      ...describeSaleRow(sale, locale),
      subtitle: joinParts([
        format.time(sale.createdAt, sale.receiptContext.shop.timeZone),
        sale.receiptContext.sellerName,
        sale.refunds.length > 0 && describeSaleStatus(sale, locale),
      ]),
    }),
    columns: [
      {
        title: t('sales.items'),
        width: 230,
        kind: 'text',
        renderCell: ({ lines }) => lines.map((line) => line.name).join(', '),
      },
      {
        title: t('customers.customer'),
        width: 120,
        kind: 'text',
        renderCell: ({ customerId }) => customers.get(customerId ?? '')?.name,
      },
      {
        title: t('payment.title'),
        width: 120,
        kind: 'text',
        renderCell: (sale) => describeSaleMethods(sale, locale),
      },
      {
        title: t('sync.title'),
        width: 100,
        kind: 'text',
        renderCell: ({ syncState }) => <SyncStateBadge syncState={syncState} />,
      },
      {
        title: t('common.total'),
        width: 100,
        kind: 'mainFigure',
        renderCell: (sale) => (
          <AppText variant="amountStrong" color={isRefund(sale) ? COLORS.danger : undefined}>
            {format.money(sale.grossCents)}
          </AppText>
        ),
      },
    ],
  };
}
