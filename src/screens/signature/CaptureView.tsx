import { memo, type ReactNode, type Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getCaptureSizes, getSignatureBounds } from '@/domain/signatureImage';
import { useColors } from '@/hooks/useColors';

import { CroppedSignature } from '@/components/CroppedSignature';
import type { DrawingStore } from './drawingStore';

interface CaptureViewProps {
  drawingStore: DrawingStore;
  viewRef: Ref<View>;
}

/**
 * The view that becomes the PNG: only the strokes, cropped, on white. Mount it behind opaque content.
 * Capture stretches the pixels that a view has, so this one has exactly the PNG's. It follows each
 * finished stroke, because a view mounted on Save might not be drawn when the capture runs.
 */
export const CaptureView = memo(function CaptureView({
  drawingStore,
  viewRef,
}: CaptureViewProps): ReactNode {
  const { signatureBackground } = useColors();
  const strokes = useStore(drawingStore, (drawing) => drawing.strokes);
  if (strokes.length === 0) return null;

  const bounds = getSignatureBounds(strokes.map(({ points }) => points));
  const { viewSize } = getCaptureSizes(bounds, PixelRatio.get());
  const style = { ...viewSize, backgroundColor: signatureBackground };
  return (
    <View aria-hidden style={styles.frame}>
      <View ref={viewRef} collapsable={false} style={style}>
        <CroppedSignature paths={strokes.map(({ path }) => path)} bounds={bounds} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
