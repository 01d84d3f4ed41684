import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { COLORS, SPACING, type Spacing } from '../../constants/theme';
import { useIsTablet } from '../../hooks/useIsTablet';

export interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: LayoutProps): ReactNode {
  return (
    <View
      style={[
        isFlexible && styles.flexible,
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column gap={gap} align={align} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />
  );
}

/** Side by side on a tablet, one above the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isTablet = useIsTablet();
  return (
    <Column gap="md" style={isTablet && styles.row}>
      <Column gap="md" isFlexible={isTablet}>
        {first}
      </Column>
      <Column gap="md" isFlexible={isTablet}>
        {second}
      </Column>
    </Column>
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: COLORS.fill },
});
