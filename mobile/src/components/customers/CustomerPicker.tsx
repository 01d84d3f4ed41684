import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { attachCustomer } from '../../stores/cartEditing';
import { Button, ScreenOverlay, SearchField } from '../ui';
import { CustomerList } from './CustomerList';

/** Finds or creates the customer of the current cart. */
export function CustomerPicker({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const runtime = useShopRuntime();
  const [query, setQuery] = useState('');
  const openForm = (): void =>
    router.navigate({ pathname: '/customer-form', params: { typed: query, addTo: 'cart' } });

  function selectCustomer(customerId: string): void {
    attachCustomer(runtime, customerId);
    onClose();
  }

  return (
    <ScreenOverlay
      section="customers"
      title={t('shell.tabs.customers')}
      onClose={onClose}
      actions={
        <Button label={t('customers.newShort')} icon="add" variant="header" isCompact onPress={openForm} />
      }
      search={
        <SearchField
          placeholder={t('customers.searchPlaceholder')}
          query={query}
          onChange={setQuery}
          autoFocus
        />
      }
    >
      <CustomerList query={query} onSelect={selectCustomer} onCreate={openForm} />
    </ScreenOverlay>
  );
}
