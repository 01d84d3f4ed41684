import { groupBy, joinParts } from '@muselet/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useCustomerListings, usePriceLists } from '../../hooks/useCustomers';
import { AfterDownload } from '../items/CatalogueDownload';
import { Button, CardList, EmptyState, Footer, ListRow, Screen } from '../ui';
import { PriceListSheet } from './PriceListSheet';

export function PriceListsScreen(): ReactNode {
  const { t, format } = useLocale();
  const priceLists = usePriceLists();
  const customersByListId = groupBy(useCustomerListings(), (customer) => customer.priceListId);
  const [isCreating, setIsCreating] = useState(false);
  const createButton = (
    <Button label={t('priceLists.create')} icon="add" onPress={() => setIsCreating(true)} />
  );
  return (
    <Screen section="catalogue" title={t('priceLists.title')}>
      <CardList
        rows={priceLists}
        getKey={({ id }) => id}
        renderRow={({ id, name, defaultPercent, overrides }) => (
          <ListRow
            icon="pricetags-outline"
            title={name}
            subtitle={joinParts([
              t('customers.count', { count: customersByListId.get(id)?.length ?? 0 }),
              t('priceLists.overrideCount', { count: Object.keys(overrides).length }),
            ])}
            value={format.signedPercent(defaultPercent)}
            hasChevron
            onPress={() => router.navigate(`/price-lists/${id}`)}
          />
        )}
        emptyState={
          <AfterDownload>
            <EmptyState
              icon="pricetags-outline"
              title={t('priceLists.emptyTitle')}
              message={t('priceLists.emptyMessage')}
            >
              {createButton}
            </EmptyState>
          </AfterDownload>
        }
      />
      {priceLists.length > 0 && <Footer>{createButton}</Footer>}
      {isCreating && <PriceListSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
