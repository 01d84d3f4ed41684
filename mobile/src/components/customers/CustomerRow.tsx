import { joinParts } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useCustomer, usePriceLists } from '../../hooks/useCustomers';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import type { CustomerListing } from '../../stores/customers';
import { Avatar, Badge, ListRow, type Table } from '../ui';

export function CustomerRow({ customerId, onPress }: { customerId: string; onPress: () => void }): ReactNode {
  const { t } = useLocale();
  const customer = useCustomer(customerId);
  const priceList = usePriceLists().find(({ id }) => id === customer?.priceListId);
  if (customer === undefined) return null;
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={joinParts([customer.phone ?? customer.email, priceList?.name])}
      trailing={
        customer.points !== 0 && (
          <Badge tone="accent" label={t('customers.shortPoints', { count: customer.points })} />
        )
      }
      onPress={onPress}
    />
  );
}

export function useCustomerTable(onSelect: (customerId: string) => void): Table<CustomerListing> {
  const { t, format } = useLocale();
  const priceLists = usePriceLists();
  // A listing does not change with a sale, so the balances come from `byId`.
  const { byId } = useFocusedStore(useShopRuntime().customers.store);
  return {
    title: t('customers.customer'),
    describeRow: ({ id, name, email }) => ({
      leading: <Avatar name={name} />,
      title: name,
      subtitle: email ?? undefined,
      onPress: () => onSelect(id),
    }),
    columns: [
      { title: t('customers.phone'), width: 170, kind: 'text', renderCell: ({ phone }) => phone },
      {
        title: t('priceLists.priceList'),
        width: 150,
        kind: 'text',
        renderCell: ({ priceListId }) => priceLists.find(({ id }) => id === priceListId)?.name,
      },
      {
        title: t('customers.totalSpent'),
        width: 130,
        kind: 'mainFigure',
        renderCell: ({ id }) => format.money(byId.get(id)?.totalSpentCents ?? 0),
      },
      {
        title: t('common.methods.points'),
        width: 120,
        kind: 'figure',
        renderCell: ({ id }) => t('customers.shortPoints', { count: byId.get(id)?.points ?? 0 }),
      },
    ],
  };
}
