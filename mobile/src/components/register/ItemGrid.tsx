import { filterByQuery } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useItemListings } from '../../hooks/useCatalogue';
import type { ItemListing } from '../../stores/catalogue';
import type { TileLayout } from '../../stores/tileLayout';
import { DownloadProgress, useIsCatalogueDownloaded } from '../items/CatalogueDownload';
import { EmptyCatalogue } from '../items/EmptyCatalogue';
import { NoMatchingItem } from '../items/NoMatchingItem';
import { Caption, Chip, ChipBar, Column } from '../ui';
import { TileList } from './TileList';

/** A category name cannot collide with these, since names are trimmed. */
const ALL_FILTER = ' all';
const BEST_SELLERS_FILTER = ' best sellers';

function selectTiles({ items, bestSellers }: TileLayout, filter: string): readonly ItemListing[] {
  if (filter === ALL_FILTER) return items;
  return filter === BEST_SELLERS_FILTER ? bestSellers : items.filter((item) => item.category === filter);
}

/** A search covers every category, and also the items created since the sale began. */
export function ItemGrid({ query }: { query: string }): ReactNode {
  const { t } = useLocale();
  const layout = useStore(useShopRuntime().tileLayout);
  const listings = useItemListings();
  const isDownloaded = useIsCatalogueDownloaded();
  const [chosenFilter, setChosenFilter] = useState(ALL_FILTER);

  if (layout.items.length === 0) return <EmptyCatalogue />;
  const filters = [
    { value: ALL_FILTER, label: t('common.all') },
    ...(layout.bestSellers.length > 0
      ? [{ value: BEST_SELLERS_FILTER, label: t('register.bestSellers') }]
      : []),
    ...layout.categories.map((category) => ({ value: category, label: category })),
  ];
  const filter = filters.some(({ value }) => value === chosenFilter) ? chosenFilter : ALL_FILTER;
  const isSearching = query.trim() !== '';
  const tiles = isSearching
    ? filterByQuery(listings, query).filter((item) => !item.archived)
    : selectTiles(layout, filter);

  return (
    <>
      {!isDownloaded && <DownloadProgress />}
      {isSearching ? (
        tiles.length > 0 && (
          <Caption style={styles.resultCount}>{t('common.resultCount', { count: tiles.length })}</Caption>
        )
      ) : (
        <ChipBar>
          {filters.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === filter}
              onPress={() => setChosenFilter(value)}
            />
          ))}
        </ChipBar>
      )}
      {tiles.length === 0 ? (
        <Column isFlexible style={styles.aboveCartPill}>
          <NoMatchingItem query={query} addTo="cart" />
        </Column>
      ) : (
        <TileList tiles={tiles} scrollKey={isSearching ? query : filter} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  aboveCartPill: { paddingBottom: 72 },
  resultCount: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
