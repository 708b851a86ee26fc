import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import type { ColorToken } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the surrounding control or text carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'primary',
}: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
