import { filterCustomers, joinParts } from '@muselet/domain';
import { useDeferredValue, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useCustomer, useCustomerListings, usePriceLists } from '../../hooks/useCustomers';
import { AfterDownload } from '../items/CatalogueDownload';
import { Avatar, Badge, Button, CardList, EmptyState, ListRow, NoResults, Skeleton } from '../ui';

function CustomerRow({ customerId, onPress }: { customerId: string; onPress: () => void }): ReactNode {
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

interface CustomerListProps {
  query: string;
  onSelect: (customerId: string) => void;
  onCreate: () => void;
  /** Another button for the empty state. */
  emptyAction?: ReactNode;
}

export function CustomerList({ query, onSelect, onCreate, emptyAction }: CustomerListProps): ReactNode {
  const { t } = useLocale();
  const listings = useCustomerListings();
  const isLoaded = useStore(useShopRuntime().customers.store, (state) => state.isLoaded);
  const deferredQuery = useDeferredValue(query);
  const createButton = <Button label={t('customers.create')} icon="add" onPress={onCreate} />;

  if (!isLoaded) return <Skeleton />;
  if (listings.length === 0) {
    return (
      <AfterDownload>
        <EmptyState
          icon="people-outline"
          title={t('customers.emptyTitle')}
          message={t('customers.emptyMessage')}
        >
          {createButton}
          {emptyAction}
        </EmptyState>
      </AfterDownload>
    );
  }
  return (
    <CardList
      rows={filterCustomers(listings, deferredQuery)}
      getKey={({ id }) => id}
      renderRow={({ id }) => <CustomerRow customerId={id} onPress={() => onSelect(id)} />}
      scrollKey={deferredQuery}
      emptyState={<NoResults>{createButton}</NoResults>}
    />
  );
}
