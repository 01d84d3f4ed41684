import { joinParts } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS } from '../../constants/theme';
import { useAccent } from '../../context/SectionContext';
import { AppText } from './AppText';

/** The initials of `name` on a disc. */
export function Avatar({ name, size = 42 }: { name: string; size?: number }): ReactNode {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([initial = '']) => initial.toUpperCase());
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: useAccent().main }]}>
      <AppText
        variant={size > 48 ? 'heading' : 'bodyStrong'}
        color={COLORS.onColor}
        maxFontSizeMultiplier={1}
      >
        {joinParts([initials[0], initials.length > 1 && initials.at(-1)], '')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
