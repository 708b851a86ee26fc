import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { formatViewBox } from '@/domain/signatureImage';
import { orientSize, PAD_SIZE, type PadOrientation } from '@/domain/signaturePad';
import { useColors } from '@/hooks/useColors';

import type { DrawingStore } from './drawingStore';

/** The inverse of `toPadPosition` for a sideways pad. */
const SIDEWAYS_TRANSFORM = `matrix(0 1 -1 0 ${PAD_SIZE.height} 0)`;

interface StrokeLayerProps {
  drawingStore: DrawingStore;
  orientation: PadOrientation;
}

const MemoizedPath = memo(function MemoizedPath({ path }: { path: string }): ReactNode {
  return <Path d={path} />;
});

function StrokeLayer(props: { orientation: PadOrientation; paths: string[] }): ReactNode {
  const { orientation, paths } = props;
  const viewBox = formatViewBox({ x: 0, y: 0, ...orientSize(PAD_SIZE, orientation) });
  const transform = orientation === 'sideways' ? SIDEWAYS_TRANSFORM : undefined;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <G fill={useColors().signatureStroke} transform={transform}>
          {paths.map((path, index) => (
            <MemoizedPath key={index} path={path} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

function FinishedStrokes({ drawingStore, orientation }: StrokeLayerProps): ReactNode {
  const strokes = useStore(drawingStore, (drawing) => drawing.strokes);
  const earlierPaths = useStore(drawingStore, (drawing) => drawing.liveStroke?.earlierPaths);
  const paths = [...strokes.map(({ path }) => path), ...(earlierPaths ?? [])];
  return <StrokeLayer orientation={orientation} paths={paths} />;
}

function LiveSegment({ drawingStore, orientation }: StrokeLayerProps): ReactNode {
  const path = useStore(drawingStore, (drawing) => drawing.liveStroke?.segment.path);
  return <StrokeLayer orientation={orientation} paths={path ? [path] : []} />;
}

/** The live segment has its own Svg, because the phone repaints a whole Svg on any change in it. */
export function StrokeLayers(props: StrokeLayerProps): ReactNode {
  return (
    <>
      <FinishedStrokes {...props} />
      <LiveSegment {...props} />
    </>
  );
}
