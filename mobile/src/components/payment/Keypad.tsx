import { MAX_CASH_CENTS } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AppText, Icon, Touchable } from '../ui';

const DELETE_KEY = 'delete';
const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['00', '0', DELETE_KEY],
];

/** Digits enter from the right, as on a bank terminal: 2, 0, 00 is 20.00. */
function applyKey(cents: number, key: string): number {
  if (key === DELETE_KEY) return Math.floor(cents / 10);
  const newCents = Number(`${cents}${key}`);
  return newCents > MAX_CASH_CENTS ? cents : newCents;
}

export function Keypad({ cents, onChange }: { cents: number; onChange: (cents: number) => void }): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <View key={keys.join()} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={key === DELETE_KEY ? t('payment.deleteDigit') : key}
              onPress={() => onChange(applyKey(cents, key))}
              style={styles.key}
            >
              {key === DELETE_KEY ? (
                <Icon name="backspace-outline" size={26} color={COLORS.text} />
              ) : (
                <AppText variant="key">{key}</AppText>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, maxHeight: 400, gap: 6 },
  row: { flexGrow: 1, flexDirection: 'row', gap: 6 },
  key: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.fill,
  },
});
