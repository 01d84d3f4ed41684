import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS } from '../../constants/theme';
import { useAccent } from '../../context/SectionContext';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { main } = useAccent();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: main }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: COLORS.fill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
