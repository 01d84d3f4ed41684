import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type Tone } from '../../constants/theme';
import { useAccent } from '../../context/SectionContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
}

/** A strip under the header. */
export function Banner({ message, icon, tone, onPress }: BannerProps): ReactNode {
  const { main, tint } = useAccent(tone);
  const content = (
    <>
      <Icon name={icon} size={18} color={main} />
      <AppText variant="label" color={main} style={styles.message}>
        {message}
      </AppText>
    </>
  );
  if (onPress === undefined)
    return (
      <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: tint }]}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={[styles.banner, styles.pressable, { backgroundColor: tint }]}>
      {content}
      <Icon name="chevron-forward" size={16} color={main} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  pressable: { minHeight: MIN_TOUCH_SIZE },
  message: { flexShrink: 1 },
});
