import { joinParts } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useCustomer, usePriceLists } from '../../hooks/useCustomers';
import type { CustomerListing } from '../../stores/customers';
import { AppText, Avatar, Badge, ListRow, type Table } from '../ui';

// A listing does not change with a sale, so the points and the total spent follow the customer themselves.

function PointsBadge({ customerId }: { customerId: string }): ReactNode {
  const { t } = useLocale();
  const count = useCustomer(customerId)?.points ?? 0;
  return count !== 0 && <Badge tone="accent" label={t('customers.shortPoints', { count })} />;
}

function TotalSpent({ customerId }: { customerId: string }): ReactNode {
  const { format } = useLocale();
  return (
    <AppText variant="amountStrong">{format.money(useCustomer(customerId)?.totalSpentCents ?? 0)}</AppText>
  );
}

export function CustomerRow({
  customer,
  onPress,
}: {
  customer: CustomerListing;
  onPress: () => void;
}): ReactNode {
  const priceList = usePriceLists().find(({ id }) => id === customer.priceListId);
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={joinParts([customer.phone ?? customer.email, priceList?.name])}

      trailing={<PointsBadge customerId={customer.id} />}
      onPress={onPress}
    />
  );
}

export function useCustomerTable(onSelect: (customerId: string) => void): Table<CustomerListing> {
  const { t } = useLocale();
  const priceLists = usePriceLists();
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
        renderCell: ({ id }) => <TotalSpent customerId={id} />,
      },
      {
        title: t('common.methods.points'),
        width: 120,
        kind: 'figure',
        renderCell: ({ id }) => <PointsBadge customerId={id} />,
      },
    ],
  };
}
