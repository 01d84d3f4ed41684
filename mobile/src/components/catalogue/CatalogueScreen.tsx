import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useAllItems } from '../../hooks/useCatalogue';
import { describeStockCounts } from '../../utils/descriptions';
import { ItemRow } from '../items/ItemRow';
import { ItemSearch } from '../items/ItemSearch';
import { Button, Screen } from '../ui';
import { ItemBrowser } from './ItemBrowser';

export function CatalogueScreen(): ReactNode {
  const { t } = useLocale();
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
        renderRow={(item) => <ItemRow item={item} onPress={() => router.navigate(`/items/${item.id}`)} />}
      />
    </Screen>
  );
}
