import { useWindowDimensions } from 'react-native';
import { WIDE_MIN_WIDTH } from '../constants/theme';

/** True on a tablet in landscape, unless its text is enlarged. */
export function useIsWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= WIDE_MIN_WIDTH;
}
