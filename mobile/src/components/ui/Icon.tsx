import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { COLORS } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Icons are decorative: the control around one carries the label. */
export function Icon({ name, size = 20, color = COLORS.textSecondary }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
