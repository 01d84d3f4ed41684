import { isRefund } from '@muselet/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useIsOffline } from '../../context/ShopContext';
import { useRouteQuery } from '../../hooks/useShopQuery';
import type { SaleView } from '../../stores/saleHistory';
import { ListCard, ListRow } from '../ui';
import { InvoiceRow } from './InvoiceRow';

/** Links to the invoice or credit note of `sale`, or offers to issue its invoice. */
export function SaleInvoiceLink({ sale }: { sale: SaleView }): ReactNode {
  const { t } = useLocale();
  const isAvailable = !useIsOffline() && sale.syncState === 'synced';
  const invoice = useRouteQuery('listInvoices', { saleId: sale.id }, { enabled: isAvailable }).data
    ?.invoices[0];

  if (invoice !== undefined)
    return (
      <ListCard>
        <InvoiceRow invoice={invoice} />
      </ListCard>
    );
  if (isRefund(sale) || sale.syncState === 'error') return null;
  return (
    <ListCard>
      <ListRow
        icon="document-text-outline"
        tone={isAvailable ? 'accent' : 'neutral'}
        title={t('invoices.issue')}
        subtitle={isAvailable ? undefined : t('invoices.needsSync')}
        hasChevron={isAvailable}
        onPress={isAvailable ? () => router.navigate(`/invoices/new?saleId=${sale.id}`) : undefined}
      />
    </ListCard>
  );
}
