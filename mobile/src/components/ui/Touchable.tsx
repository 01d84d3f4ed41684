import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

let lastPressPoint = { x: 0, y: 0 };

/** Returns where the latest press was, in window coordinates. */
export function getLastPressPoint(): typeof lastPressPoint {
  return lastPressPoint;
}

function recordPressPoint(event: GestureResponderEvent | undefined): void {
  // A press from a keyboard or a screen reader has no position.
  lastPressPoint = { x: event?.nativeEvent.pageX ?? 0, y: event?.nativeEvent.pageY ?? 0 };
}

/** A pressable area with a role, and pressed and disabled looks. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={(event) => {
        recordPressPoint(event);
        onPress?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
