import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsTablet } from '../../hooks/useIsTablet';
import { CardList, type CardListProps } from './CardList';
import { Column, Row } from './Layout';
import { Centered, ScrollBody } from './ScreenBody';

/** The history of one record. Its `summary` is above the rows on a phone, and beside them on a tablet. */
export function HistoryList<Item extends object>({
  summary,
  ...props
}: CardListProps<Item> & { summary: ReactNode }): ReactNode {
  if (!useIsTablet())
    return (
      <CardList
        {...props}
        header={
          <>
            {summary}
            {props.header}
          </>
        }
      />
    );
  return (
    <Centered width="wide" isFlexible>
      <Row gap="xs" align="stretch" isFlexible>
        <Column isFlexible style={styles.summary}>
          <ScrollBody>{summary}</ScrollBody>
        </Column>
        <Column isFlexible>
          <CardList {...props} />
        </Column>
      </Row>
    </Centered>
  );
}

// Both columns have a page margin. They overlap, so that only one separates them.
const styles = StyleSheet.create({ summary: { marginRight: -SPACING.xl } });
