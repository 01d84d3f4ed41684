import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner } from '../../context/ShopContext';
import { useCustomerListings } from '../../hooks/useCustomers';
import { Button, Screen, SearchField } from '../ui';
import { CustomerList } from './CustomerList';

export function CustomersScreen(): ReactNode {
  const { t } = useLocale();
  const isOwner = useIsOwner();
  const count = useCustomerListings().length;
  const [query, setQuery] = useState('');
  const openForm = (): void => router.navigate({ pathname: '/customer-form', params: { typed: query } });
  return (
    <Screen
      section="customers"
      title={t('shell.tabs.customers')}
      subtitle={count > 0 ? t('customers.count', { count }) : undefined}
      isTab
      actions={
        <Button label={t('customers.newShort')} icon="add" variant="header" isCompact onPress={openForm} />
      }
      search={
        count > 0 && (
          <SearchField placeholder={t('customers.searchPlaceholder')} query={query} onChange={setQuery} />
        )
      }
    >
      <CustomerList
        query={query}
        onSelect={(id) => router.navigate(`/customer/${id}`)}
        onCreate={openForm}
        emptyAction={
          isOwner && (
            <Button
              label={t('imports.open')}
              variant="plain"
              onPress={() => router.navigate('/import/customers')}
            />
          )
        }
      />
    </Screen>
  );
}
