import type { Item } from '@muselet/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useAllItems } from '../../hooks/useCatalogue';
import { describeStockCounts } from '../../utils/descriptions';
import { ItemRow } from '../items/ItemRow';
import { ItemSearch } from '../items/ItemSearch';
import { Button, Screen } from '../ui';
import { buildCatalogueTable } from './catalogueTable';
import { ItemBrowser } from './ItemBrowser';

function openItem({ id }: Item): void {
  router.navigate(`/items/${id}`);
}

export function CatalogueScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const items = useAllItems();
  const [query, setQuery] = useState('');
  return (
    <Screen
      section="catalogue"
      title={t('shell.tabs.catalogue')}
      subtitle={describeStockCounts(items, t)}
      isTab
      actions={
        <Button
          label={t('items.newShort')}
          icon="add"
          variant="header"
          isCompact
          onPress={() => router.navigate('/items/new')}
        />
      }
      search={items.length > 0 && <ItemSearch query={query} onChange={setQuery} />}
    >
      <ItemBrowser
        items={items}
        query={query}
        table={buildCatalogueTable(locale, openItem)}
        renderRow={(item) => <ItemRow item={item} onPress={() => openItem(item)} />}
      />
    </Screen>
  );
}
