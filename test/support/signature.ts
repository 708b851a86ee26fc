import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PAD_SIZE } from '@/domain/signaturePad';
import { PAD_GESTURE_TEST_ID } from '@/screens/signature/createPadGesture';
import { openAppStore } from '@/store/appStore';

import { SAMPLE_STROKES } from '../../dev/samples/strokes';
import { advanceTime } from './app';

const TOUCH_INTERVAL_MS = 8;

export function getPad() {
  return screen.getByRole('img', { name: /^Signature pad/ });
}

/** Returns a function from the pad's logical coordinates to its view's, in either orientation. */
function createViewMapper() {
  const { width, height } = StyleSheet.flatten(getPad().props.style);
  const scale = Math.max(width, height) / PAD_SIZE.width;
  return width > height
    ? ({ x, y }) => ({ x: x * scale, y: y * scale })
    : ({ x, y }) => ({ x: width - y * scale, y: x * scale });
}

/**
 * Puts a finger on the pad, and returns its operations. Positions are in the pad's logical
 * coordinates. It emits the native module's events, because `fireGestureHandler` cannot stop in
 * the middle of a gesture or end one that never activated.
 */
export function pressPad(startPosition) {
  const { handlerTag, config } = getByGestureTestId(PAD_GESTURE_TEST_ID);
  const toViewPosition = createViewMapper();
  let oldState = State.UNDETERMINED;
  let lastPosition = startPosition;

  function emitEvent(state, position, numberOfPointers = 1) {
    if (config.enabled === false) return;
    const event = { handlerTag, numberOfPointers, state, ...toViewPosition(position) };
    jest.advanceTimersByTime(TOUCH_INTERVAL_MS);
    if (state === oldState) DeviceEventEmitter.emit('onGestureHandlerEvent', event);
    else DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState });
    oldState = state;
    lastPosition = position;
  }

  act(() => emitEvent(State.BEGAN, startPosition));
  return {
    moveTo: (position, numberOfPointers) =>
      act(() => emitEvent(State.ACTIVE, position, numberOfPointers)),
    moveThrough: (positions) =>
      act(() => positions.forEach((position) => emitEvent(State.ACTIVE, position))),
    lift: () =>
      act(() => emitEvent(oldState === State.ACTIVE ? State.END : State.FAILED, lastPosition)),
    cancelAt: (position) => act(() => emitEvent(State.CANCELLED, position)),
  };
}

/** Draws `strokes` on the open pad. It does not save. */
export async function drawSignature(strokes = SAMPLE_STROKES) {
  for (const [firstPoint, ...laterPoints] of strokes) {
    const finger = pressPad(firstPoint);
    finger.moveThrough(laterPoints);
    finger.lift();
  }
  await advanceTime();
}

/** Reads the newest request's strokes from the database, without their timestamps. */
export async function readSavedPositions(services) {
  const store = await openAppStore(services);
  const strokes = await store.loadStrokes(store.getState().requestIds[0]);
  return strokes.map((stroke) => stroke.map(({ x, y }) => ({ x, y })));
}
