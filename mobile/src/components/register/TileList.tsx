import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useFilteredListProps } from '../../hooks/useFilteredListProps';
import type { ItemListing } from '../../stores/catalogue';
import { FREE_SCROLL_POSITION } from '../ui';
import { CART_PANEL_WIDTH } from './CartPanel';
import { ItemTile } from './ItemTile';

const MIN_TILE_WIDTH = 175;
/** The room under the last row for the cart pill or the card of the paid sale. */
const DOCK_CLEARANCE = 172;

function splitIntoRows(tiles: readonly ItemListing[], columnCount: number): ItemListing[][] {
  return Array.from({ length: Math.ceil(tiles.length / columnCount) }, (_, rowIndex) =>
    tiles.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Cells are keyed by column, so that a recycled row updates its tiles without mounting new ones. */
function renderRow(row: readonly ItemListing[], columnCount: number): ReactElement {
  return (
    <View style={styles.row}>
      {row.map(({ id }, columnIndex) => (
        <View key={columnIndex} style={{ width: `${100 / columnCount}%` }}>
          <ItemTile itemId={id} />
        </View>
      ))}
    </View>
  );
}

/** `scrollKey` identifies the filter. The list returns to its top when it changes. */
export function TileList({
  tiles,
  scrollKey,
}: {
  tiles: readonly ItemListing[];
  scrollKey: string;
}): ReactNode {
  const listProps = useFilteredListProps<ItemListing[]>(scrollKey);
  const gridWidth = useWindowDimensions().width - (useIsTablet() ? CART_PANEL_WIDTH : 0);
  const columnCount = Math.max(2, Math.floor(gridWidth / MIN_TILE_WIDTH));

  return (
    <FlashList
      {...listProps}
      // With `numColumns`, FlashList overlaps two rows when new data moves a row's tallest tile to another column.
      data={splitIntoRows(tiles, columnCount)}
      renderItem={({ item: row }) => renderRow(row, columnCount)}
      maintainVisibleContentPosition={FREE_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: DOCK_CLEARANCE },
  row: { flexDirection: 'row' },
});
