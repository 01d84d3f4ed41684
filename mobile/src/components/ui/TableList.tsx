import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { AppText } from './AppText';
import { CardList, type CardListProps } from './CardList';
import { Column, Row } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';

const CELL_PROPS_BY_KIND = {
  text: { variant: 'caption', color: COLORS.textMuted, align: 'left' },
  figure: { variant: 'amount', color: COLORS.textMuted, align: 'right' },
  mainFigure: { variant: 'amountStrong', color: COLORS.text, align: 'right' },
} as const;

interface TableColumn<Item> {
  title: string;
  width: number;
  kind: keyof typeof CELL_PROPS_BY_KIND;
  renderCell: (item: Item) => string | ReactElement | null | undefined;
}

export interface Table<Item> {
  /** The title of the first column, which takes the remaining width. */
  title: string;
  /** Returns the first column of a row, and its action. */
  describeRow: (item: Item) => ListRowProps;
  columns: TableColumn<Item>[];
}

function renderTableCell<Item>({ title, width, kind, renderCell }: TableColumn<Item>, item: Item): ReactNode {
  const content = renderCell(item) || '–';
  return typeof content === 'string' ? (
    <AppText
      key={title}
      {...CELL_PROPS_BY_KIND[kind]}
      numberOfLines={2}
      style={[{ width }, kind === 'text' && styles.text]}
    >
      {content}
    </AppText>
  ) : (
    <View key={title} style={{ width, alignItems: kind === 'text' ? 'flex-start' : 'flex-end' }}>
      {content}
    </View>
  );
}

function ColumnTitles<Item>({ table }: { table: Table<Item> }): ReactNode {
  return (
    <Row gap="md" aria-hidden style={styles.titles}>
      <AppText variant="smallStrong" color={COLORS.textSecondary} isFlexible>
        {table.title}
      </AppText>
      {table.columns.map(({ title, width, kind }) => (
        <AppText
          key={title}
          variant="smallStrong"
          color={COLORS.textSecondary}
          align={CELL_PROPS_BY_KIND[kind].align}
          style={{ width }}
        >
          {title}
        </AppText>
      ))}
    </Row>
  );
}

/** A `CardList` that shows the columns of `table` where the window is wide enough for them. */
export function TableList<Item extends object>({
  table,
  header,
  ...props
}: CardListProps<Item> & { table: Table<Item> }): ReactNode {
  if (!useIsWide()) return <CardList {...props} header={header} width="wide" />;
  return (
    <CardList
      {...props}
      width="wide"
      pinnedHeader={
        <Column gap="md" style={styles.header}>
          {header}
          <ColumnTitles table={table} />
        </Column>
      }
      renderRow={(item) => (
        <ListRow
          {...table.describeRow(item)}
          cells={table.columns.map((column) => renderTableCell(column, item))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  text: { paddingRight: SPACING.md },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  // A row's padding and the card's border.
  titles: { paddingHorizontal: 15, paddingBottom: SPACING.sm },
});
