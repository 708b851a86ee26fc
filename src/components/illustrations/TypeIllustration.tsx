import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

import { RADIUS } from '@/constants/theme';
import type { RequestType } from '@/domain/request';
import { createStylesHook } from '@/hooks/useColors';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { BenchShape } from './BenchShape';
import { TreeShape } from './TreeShape';

const DRAWINGS: Record<RequestType, ReactNode> = {
  tree: (
    <>
      <Ellipse cx={48} cy={86} rx={26} ry={4} fill="#2C7A57" opacity={0.2} />
      <TreeShape transform="translate(48 86) scale(0.62)" />
    </>
  ),
  bench: (
    <>
      <Ellipse cx={48} cy={72} rx={40} ry={4} fill="#2C7A57" opacity={0.2} />
      <BenchShape transform="translate(48 70) scale(0.95)" />
    </>
  ),
  bench_plaque: (
    <>
      <Rect x={6} y={24} width={84} height={22} rx={4} fill="#C98F55" />
      <Rect x={6} y={50} width={84} height={22} rx={4} fill="#BC8049" />
      <Rect
        x={21}
        y={31}
        width={54}
        height={34}
        rx={3}
        fill="#3A2A1A"
        stroke="#EBCF96"
        strokeWidth={2.5}
      />
      <Path
        d="M37 41h22M31 48h34M39 55h18"
        stroke="#EBCF96"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </>
  ),
};

interface TypeIllustrationProps {
  type: RequestType;
  size: number;
  isRound?: boolean;
}

/** Renders nothing when large text needs the space. */
export function TypeIllustration({ type, size, isRound }: TypeIllustrationProps): ReactNode {
  const styles = useStyles();
  if (useIsNarrow()) return null;

  const borderRadius = isRound ? size / 2 : RADIUS.card;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius }]}>
      <Svg width={size * 0.84} height={size * 0.84} viewBox="0 0 96 96">
        {DRAWINGS[type]}
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.illustrationBackground,
  },
}));
