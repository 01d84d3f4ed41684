import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tone } from '../../constants/theme';
import { useAccent } from '../../context/SectionContext';
import { useAction, type Action } from '../../hooks/useAction';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText, Caption } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export function IconTile({ icon, tone }: { icon: IconName; tone?: Tone }): ReactNode {
  const { main, tint } = useAccent(tone);
  return (
    <View style={[styles.iconTile, { backgroundColor: tint }]}>
      <Icon name={icon} color={main} />
    </View>
  );
}

export interface ListRowProps {
  title: string;
  subtitle?: string;
  maxSubtitleLines?: number;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** The other columns of a table's row. */
  cells?: ReactNode;
  /** An amount or a count, at the end of the row. */
  value?: string;
  valueColor?: string;
  /** Shown under `value`. */
  trailing?: ReactNode;
  /** A status. It is at the end of the row or, in a small window, under the subtitle. */
  badge?: ReactNode;
  onPress?: Action;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  maxSubtitleLines = 3,
  icon,
  tone,
  leading,
  cells,
  value,
  valueColor,
  trailing,
  badge,
  onPress,
  hasChevron,
  isSelected,
}: ListRowProps): ReactNode {
  const { runAction, isPending } = useAction(() => onPress?.());
  const { main } = useAccent();
  const isCompact = useIsCompact();
  // A small window has no room for an icon, a long word and an amount side by side.
  const hasIcon = icon !== undefined && !(isCompact && value !== undefined);
  const content = (
    <>
      {hasIcon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && <Caption numberOfLines={maxSubtitleLines}>{subtitle}</Caption>}
        {isCompact && badge !== undefined && <View style={styles.stackedBadge}>{badge}</View>}
      </Column>
      {!isCompact && badge}
      {cells}
      {(value !== undefined || Boolean(trailing)) && (
        <Column gap="xs" align="flex-end">
          {value !== undefined && (
            <AppText variant="amountStrong" color={valueColor}>
              {value}
            </AppText>
          )}
          {trailing}
        </Column>
      )}
      {isPending ? (
        <ActivityIndicator aria-hidden />
      ) : (
        hasChevron && <Icon name="chevron-forward" size={18} />
      )}
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={22}
          color={isSelected ? main : undefined}
        />
      )}
    </>
  );
  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={runAction}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  stackedBadge: { alignItems: 'flex-start', marginTop: SPACING.xs },
  iconTile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});
