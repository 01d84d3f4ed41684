import { filterCustomers } from '@muselet/domain';
import { useDeferredValue, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useCustomerListings } from '../../hooks/useCustomers';
import { AfterDownload } from '../items/CatalogueDownload';
import { Button, EmptyState, NoResults, Skeleton, TableList } from '../ui';
import { CustomerRow, useCustomerTable } from './CustomerRow';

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
  const table = useCustomerTable(onSelect);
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
    <TableList
      table={table}
      rows={filterCustomers(listings, deferredQuery)}
      getKey={({ id }) => id}
      renderRow={({ id }) => <CustomerRow customerId={id} onPress={() => onSelect(id)} />}
      scrollKey={deferredQuery}
      emptyState={<NoResults>{createButton}</NoResults>}
    />
  );
}
