import { groupBy } from '@muselet/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useFilteredListProps } from '../../hooks/useFilteredListProps';
import { Button } from './Button';
import { SectionTitle } from './Card';
import { useBottomInset } from './Screen';
import { Centered, type ContentProps } from './ScreenBody';

/** FlashList keeps the visible row in place by default, which would hide the rows that a new filter adds above it. */
export const FREE_SCROLL_POSITION = { disabled: true };

interface Pager {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

export interface CardListProps<Item extends object> extends Pick<ContentProps, 'width'> {
  /** A string is the title of the rows that follow it. */
  rows: readonly (Item | string)[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  /** Stays above the rows while they scroll. */
  pinnedHeader?: ReactElement;
  /** Loads the next page when the end is reached. */
  pager?: Pager;
  /** Identifies the filter. The list returns to its top when it changes. */
  scrollKey?: string;
  /** Replaces the list when it has no rows. */
  emptyState?: ReactNode;
}

/** Returns `rows` for a `CardList`, with the items that share a title gathered under it. */
export function insertGroupTitles<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): (Item | string)[] {
  return [...groupBy(items, getTitle)].flatMap(([title, group]) => [title, ...group]);
}

function PagerFooter({ pager }: { pager: Pager }): ReactNode {
  const { t } = useLocale();
  if (pager.isFetchNextPageError)
    return (
      <Button
        label={t('common.retry')}
        variant="plain"
        onPress={() => pager.fetchNextPage({ cancelRefetch: false })}
      />
    );
  return (
    pager.isFetchingNextPage && <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
  );
}

/** A virtualized list whose rows look like one card, or one card for each title. */
export function CardList<Item extends object>({
  rows,
  getKey,
  renderRow,
  header,
  pinnedHeader,
  pager,
  width,
  scrollKey,
  emptyState,
}: CardListProps<Item>): ReactNode {
  const paddingTop = pinnedHeader === undefined ? SPACING.md : 0;
  const paddingBottom = useBottomInset() + SPACING.lg;
  const listProps = useFilteredListProps<Item | string>(scrollKey);
  const isItemAt = (index: number): boolean => typeof rows[index] === 'object';
  if (rows.length === 0 && emptyState !== undefined) return emptyState;
  return (
    <Centered width={width} isFlexible>
      {pinnedHeader}
      <FlashList
        {...listProps}
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : getKey(row))}
        getItemType={(row) => typeof row}
        renderItem={({ item, index }) =>
          typeof item === 'string' ? (
            <SectionTitle>{item}</SectionTitle>
          ) : (
            <View
              style={[
                styles.row,
                !isItemAt(index - 1) && styles.firstRow,
                !isItemAt(index + 1) && styles.lastRow,
              ]}
            >
              {renderRow(item)}
            </View>
          )
        }
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={pager && <PagerFooter pager={pager} />}
        onEndReached={() => {
          if (pager?.hasNextPage) void pager.fetchNextPage({ cancelRefetch: false });
        }}
        maintainVisibleContentPosition={FREE_SCROLL_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingTop, paddingBottom }}
      />
    </Centered>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  row: { borderWidth: 1, borderTopWidth: 0, borderColor: COLORS.fill, backgroundColor: COLORS.card },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  lastRow: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
  spinner: { padding: SPACING.lg },
});
