import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { AppText, Caption } from './AppText';
import { Column, Divider, type LayoutProps } from './Layout';

export function Card({
  title,
  children,
  gap = 'sm',
  style,
  ...props
}: LayoutProps & { title?: string }): ReactNode {
  return (
    <Column gap={gap} style={[styles.surface, styles.padded, style]} {...props}>
      {title !== undefined && (
        <AppText variant="button" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </Column>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="labelStrong" color={COLORS.textMuted} role="heading" style={styles.sectionTitle}>
      {children}
    </AppText>
  );
}

/** A card of rows with dividers between them, under an optional title. */
export function ListCard({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={[styles.surface, styles.clipped]}>
        {rows.map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface FigureCardProps {
  label: string;
  value: string;
  color?: string;
  isLarge?: boolean;
  children?: ReactNode;
}

/** One headline figure. Several sit side by side in a wrapping row. */
export function FigureCard({ label, value, color, isLarge, children }: FigureCardProps): ReactNode {
  const isWide = useIsWide();
  return (
    <View style={[styles.surface, styles.figure, isWide && styles.equalWidth]}>
      <Caption>{label}</Caption>
      <AppText variant={isLarge ? 'amountMedium' : 'amountStrong'} color={color}>
        {value}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.fill,
    backgroundColor: COLORS.card,
    boxShadow: SHADOWS.card,
  },
  padded: { padding: SPACING.lg },
  clipped: { overflow: 'hidden' },
  figure: { flexGrow: 1, minWidth: '28%', padding: SPACING.md },
  equalWidth: { flexBasis: 0 },
  sectionTitle: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
