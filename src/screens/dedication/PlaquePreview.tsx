import { memo, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { PLAQUE_ASPECT_RATIO } from '@/constants/cityProgram';
import { MAX_PLAQUE_INPUT_LENGTH, trimPlaqueLines } from '@/domain/plaque';

import { PlaqueFrame } from './PlaqueFrame';

// Sizes are fractions of the plaque's width.
const FONT_SIZE = 0.054;
const LINE_HEIGHT = 0.088;
const MAX_TEXT_WIDTH = 0.86;
const MEASURING_WIDTH = 3;

const PlaqueLine = memo(function PlaqueLine(props: {
  text: string;
  plaqueWidth: number;
}): ReactNode {
  const { text, plaqueWidth } = props;
  const size = { fontSize: plaqueWidth * FONT_SIZE, lineHeight: plaqueWidth * LINE_HEIGHT };
  return (
    <Text
      variant="name"
      color="plaqueLetters"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.line, size]}
    >
      {text.trim() || '\u00A0'}
    </Text>
  );
});

interface PlaquePreviewProps {
  lines: string[];
  width: number;
  ref: Ref<View>;
}

/** Lays the lines out at full size, measures them, and scales them down to fit in any script. */
export function PlaquePreview({ lines, width, ref }: PlaquePreviewProps): ReactNode {
  const [scale, setScale] = useState(1);
  const wording = trimPlaqueLines(lines).map((line) => line.slice(0, MAX_PLAQUE_INPUT_LENGTH));

  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={`Plaque preview. ${wording.join('. ') || 'No wording yet'}`}
      style={[styles.plaque, { width, height: width / PLAQUE_ASPECT_RATIO }]}
    >
      <PlaqueFrame />
      <View
        style={[styles.measuringFrame, { width: width * MEASURING_WIDTH, transform: [{ scale }] }]}
      >
        <View
          onLayout={({ nativeEvent }) =>
            setScale(Math.min(1, (width * MAX_TEXT_WIDTH) / nativeEvent.layout.width))
          }
          style={styles.lines}
        >
          {(wording.length > 0 ? wording : ['Your words appear here']).map((line, index) => (
            <PlaqueLine key={index} text={line} plaqueWidth={width} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plaque: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  measuringFrame: { alignItems: 'center' },
  lines: { maxWidth: '100%' },
  line: { textAlign: 'center' },
});
