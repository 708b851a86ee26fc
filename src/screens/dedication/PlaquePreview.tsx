import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { PLAQUE_ASPECT_RATIO } from '@/constants/cityProgram';
import { MAX_PLAQUE_INPUT_LENGTH, trimPlaqueLines } from '@/domain/plaque';
import { useColors } from '@/hooks/useColors';

// Sizes are fractions of the plaque's width.
const FONT_SIZE = 0.054;
const LINE_HEIGHT = 0.088;
const MAX_TEXT_WIDTH = 0.86;
const MEASURING_WIDTH = 3;

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
const SCREW_POSITIONS = [
  { top: 11, left: 11 },
  { top: 11, right: 11 },
  { bottom: 11, left: 11 },
  { bottom: 11, right: 11 },
];

interface PlaquePreviewProps {
  lines: string[];
  width: number;
  ref: Ref<View>;
}

/** Lays the lines out at full size, measures them, and scales them down to fit in any script. */
export function PlaquePreview({ lines, width, ref }: PlaquePreviewProps): ReactNode {
  const { plaqueRimStart, plaqueRimEnd, plaqueFaceStart, plaqueFaceEnd } = useColors();
  const [textWidth, setTextWidth] = useState(0);
  const scale = Math.min(1, (width * MAX_TEXT_WIDTH) / textWidth);
  const wording = trimPlaqueLines(lines).map((line) => line.slice(0, MAX_PLAQUE_INPUT_LENGTH));
  const textStyle = { fontSize: width * FONT_SIZE, lineHeight: width * LINE_HEIGHT };

  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={`Plaque preview. ${wording.join('. ') || 'No wording yet'}`}
      style={{ width, height: width / PLAQUE_ASPECT_RATIO }}
    >
      <LinearGradient
        {...DIAGONAL}
        colors={[plaqueRimStart, plaqueRimEnd, plaqueRimStart, plaqueRimEnd]}
        style={styles.rim}
      >
        <LinearGradient {...DIAGONAL} colors={[plaqueFaceStart, plaqueFaceEnd]} style={styles.face}>
          {SCREW_POSITIONS.map((position, index) => (
            <LinearGradient
              key={index}
              {...DIAGONAL}
              colors={[plaqueRimStart, plaqueRimEnd]}
              style={[styles.screw, position]}
            />
          ))}
          <View
            style={[
              styles.measuringFrame,
              { width: width * MEASURING_WIDTH, transform: [{ scale }] },
            ]}
          >
            <View
              onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width)}
              style={styles.lines}
            >
              {(wording.length > 0 ? wording : ['Your words appear here']).map((line, index) => (
                <Text
                  key={index}
                  variant="name"
                  color="plaqueLetters"
                  allowFontScaling={false}
                  numberOfLines={1}
                  style={[styles.line, textStyle]}
                >
                  {line.trim() || '\u00A0'}
                </Text>
              ))}
            </View>
          </View>
        </LinearGradient>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  rim: { flex: 1, padding: 7, borderRadius: 10 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 5,
  },
  screw: { position: 'absolute', width: 10, height: 10, borderRadius: 5 },
  measuringFrame: { alignItems: 'center' },
  lines: { maxWidth: '100%' },
  line: { textAlign: 'center' },
});
