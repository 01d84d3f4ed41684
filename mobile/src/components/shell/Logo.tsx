import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOTTLE_DESIGNS } from '../../constants/bottles';
import { RADIUS } from '../../constants/theme';
import { Bottle } from '../ui';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Bottle design={BOTTLE_DESIGNS.sparkling} name="Muselet" height={size * 0.75} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: BOTTLE_DESIGNS.sparkling.background,
  },
});
