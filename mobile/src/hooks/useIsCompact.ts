import { useWindowDimensions } from 'react-native';
import { COMPACT_WINDOW } from '../constants/theme';

export function useIsCompact(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WINDOW.width || height < COMPACT_WINDOW.height;
}
