import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/useColors';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
const SCREW_POSITIONS = [
  { top: 11, left: 11 },
  { top: 11, right: 11 },
  { bottom: 11, left: 11 },
  { bottom: 11, right: 11 },
];

/** The bronze plate without its wording. It fills its parent. */
export const PlaqueFrame = memo(function PlaqueFrame(): ReactNode {
  const { plaqueRimStart, plaqueRimEnd, plaqueFaceStart, plaqueFaceEnd } = useColors();
  const rimColors = [plaqueRimStart, plaqueRimEnd] as const;
  return (
    <LinearGradient {...DIAGONAL} colors={[...rimColors, ...rimColors]} style={styles.rim}>
      <LinearGradient {...DIAGONAL} colors={[plaqueFaceStart, plaqueFaceEnd]} style={styles.face}>
        {SCREW_POSITIONS.map((position, index) => (
          <LinearGradient
            key={index}
            {...DIAGONAL}
            colors={rimColors}
            style={[styles.screw, position]}
          />
        ))}
      </LinearGradient>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  rim: { ...StyleSheet.absoluteFill, padding: 7, borderRadius: 10 },
  face: { flex: 1, borderRadius: 5 },
  screw: { position: 'absolute', width: 10, height: 10, borderRadius: 5 },
});
