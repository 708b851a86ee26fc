import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { addPoint, finishStroke } from '@/domain/signatureDrawing';
import {
  toPadPosition,
  type PadOrientation,
  type Position,
  type Size,
} from '@/domain/signaturePad';

import type { DrawingStore } from './drawingStore';

export const PAD_GESTURE_TEST_ID = 'signature-pad';

/** Returns the gesture that draws into `drawingStore` on a pad view of `viewSize`. */
export function createPadGesture(
  drawingStore: DrawingStore,
  viewSize: Size,
  orientation: PadOrientation,
): PanGesture {
  function addTouch(event: Position & { numberOfPointers: number }): void {
    // With a second finger down, the event holds the position of that finger, or the average.
    if (event.numberOfPointers > 1) return;
    const position = toPadPosition(event, viewSize, orientation);
    const point = { ...position, timestampMs: Math.round(performance.now()) };
    drawingStore.setState((drawing) => addPoint(drawing, point));
  }

  // onBegin and onFinalize also run for a tap, which never activates the gesture.
  return Gesture.Pan()
    .withTestId(PAD_GESTURE_TEST_ID)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .shouldCancelWhenOutside(false)
    .onBegin(addTouch)
    .onStart(addTouch)
    .onUpdate(addTouch)
    .onFinalize((event, isCompleted) => {
      if (isCompleted) addTouch(event);
      drawingStore.setState(finishStroke);
    });
}
