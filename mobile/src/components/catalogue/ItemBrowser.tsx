import { filterByQuery } from '@muselet/domain';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import type { CatalogueItem } from '../../stores/catalogue';
import { DownloadProgress, useIsCatalogueDownloaded } from '../items/CatalogueDownload';
import { EmptyCatalogue } from '../items/EmptyCatalogue';
import { NoMatchingItem } from '../items/NoMatchingItem';
import { TableList, type Table } from '../ui';
import { CatalogueFilters, EMPTY_CATALOGUE_FILTER, filterItems } from './CatalogueFilters';

interface ItemBrowserProps {
  items: readonly CatalogueItem[];
  query: string;
  table: Table<CatalogueItem>;
  renderRow: (item: CatalogueItem) => ReactNode;
  renderHeader?: (visibleItems: readonly CatalogueItem[]) => ReactElement;
}

/** The filters and the list that the Catalogue and Stock screens share. */
export function ItemBrowser({ items, query, table, renderRow, renderHeader }: ItemBrowserProps): ReactNode {
  const [filter, setFilter] = useState(EMPTY_CATALOGUE_FILTER);
  const isDownloaded = useIsCatalogueDownloaded();
  const deferredQuery = useDeferredValue(query);
  const visibleItems = filterItems(filterByQuery(items, deferredQuery), filter);

  if (items.length === 0) return <EmptyCatalogue />;
  return (
    <>
      {!isDownloaded && <DownloadProgress />}
      <CatalogueFilters filter={filter} onChange={setFilter} />
      <TableList
        rows={visibleItems}
        getKey={(item) => item.id}
        renderRow={renderRow}
        table={table}
        header={renderHeader?.(visibleItems)}
        scrollKey={JSON.stringify([deferredQuery, filter])}
        emptyState={<NoMatchingItem query={query} />}
      />
    </>
  );
}
