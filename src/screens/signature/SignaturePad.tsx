import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { RADIUS } from '@/constants/theme';
import { finishStroke } from '@/domain/signatureDrawing';
import type { PadOrientation, Size } from '@/domain/signaturePad';
import { createStylesHook } from '@/hooks/useColors';

import { createPadGesture } from './createPadGesture';
import type { DrawingStore } from './drawingStore';
import { StrokeLayers } from './StrokeLayers';
import { describePad, PAD_HINT } from './messages';
import { PadGuides } from './PadGuides';
import { SidewaysView } from './SidewaysView';

interface SignaturePadProps {
  drawingStore: DrawingStore;
  /** The size on screen, in the proportions of `PAD_SIZE` at `orientation`. */
  size: Size;
  orientation: PadOrientation;
  applicantName: string;
  isDisabled: boolean;
}

export function SignaturePad(props: SignaturePadProps): ReactNode {
  const { drawingStore, size, orientation, applicantName, isDisabled } = props;
  const { width, height } = size;
  const styles = useStyles();
  const strokeCount = useStore(drawingStore, ({ strokes }) => strokes.length);
  const isBlank = useStore(drawingStore, ({ pointCount }) => pointCount === 0);
  const gesture = useMemo(
    () => createPadGesture(drawingStore, { width, height }, orientation).enabled(!isDisabled),
    [drawingStore, width, height, orientation, isDisabled],
  );
  // A pad that unmounts under a finger gets no final gesture event.
  useEffect(() => () => drawingStore.setState(finishStroke), [drawingStore]);

  const guides = <PadGuides applicantName={applicantName} isHintVisible={isBlank} />;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={describePad(strokeCount)}
        accessibilityHint={PAD_HINT}
        collapsable={false}
        style={[styles.pad, size]}
      >
        <View style={styles.content}>
          {orientation === 'sideways' ? (
            <SidewaysView parentSize={size}>{guides}</SidewaysView>
          ) : (
            guides
          )}
          <StrokeLayers drawingStore={drawingStore} orientation={orientation} />
          <View style={styles.border} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  pad: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.signatureBackground,
  },
  content: { flex: 1, pointerEvents: 'none' },
  // A border on the pad itself would offset the strokes from the finger.
  border: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.signatureGuide,
  },
}));
