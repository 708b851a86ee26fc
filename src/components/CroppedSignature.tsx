import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { formatViewBox, type Bounds } from '@/domain/signatureImage';
import { useColors } from '@/hooks/useColors';

export interface CroppedSignatureProps {
  paths: string[];
  bounds: Bounds;
}

/** Draws `paths` as large as the parent allows, in their own proportions. */
export function CroppedSignature({ paths, bounds }: CroppedSignatureProps): ReactNode {
  const { signatureStroke } = useColors();
  return (
    <Svg width="100%" height="100%" viewBox={formatViewBox(bounds)}>
      {paths.map((path, index) => (
        <Path key={index} d={path} fill={signatureStroke} />
      ))}
    </Svg>
  );
}
