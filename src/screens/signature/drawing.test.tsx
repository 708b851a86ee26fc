import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { Path } from 'react-native-svg';

import { BENCH_CONTENT } from '../../../dev/samples/contents';
import { advanceTime, openSection, pressButton } from '../../../test/support/app';
import {
  drawSignature,
  getPad,
  pressPad,
  readSavedPositions,
} from '../../../test/support/signature';
import { createLoops, SHORT_STROKES } from '../../../test/support/strokes';

const [FIRST_STROKE, SECOND_STROKE] = SHORT_STROKES;
const INITIAL_WINDOW = Dimensions.get('window');

let services;

function getStrokePaths() {
  return within(getPad()).UNSAFE_queryAllByType(Path);
}

async function savePositions() {
  await pressButton('Save');
  return readSavedPositions(services);
}

async function resizeWindow(size) {
  act(() => Dimensions.set({ window: { ...INITIAL_WINDOW, ...size } }));
  await advanceTime();
}

beforeEach(async () => {
  Dimensions.set({ window: INITIAL_WINDOW });
  services = await openSection('Signature', { content: BENCH_CONTENT });
});

test('every point of a stroke is kept, from the first touch', async () => {
  await drawSignature(SHORT_STROKES);

  expect(await savePositions()).toEqual(SHORT_STROKES);
});

test('a stroke appears as soon as the finger touches', () => {
  pressPad({ x: 100, y: 100 });

  expect(getStrokePaths()).toHaveLength(1);
});

test('a tap draws a dot', async () => {
  await drawSignature([FIRST_STROKE, [{ x: 300, y: 80 }]]);

  expect(await savePositions()).toEqual([FIRST_STROKE, [{ x: 300, y: 80 }]]);
});

test('a cancelled gesture keeps the stroke so far, without the position it reports', async () => {
  await drawSignature([FIRST_STROKE]);
  const finger = pressPad({ x: 10, y: 10 });
  finger.moveTo({ x: 60, y: 10 });
  finger.cancelAt({ x: 500, y: 300 });

  expect((await savePositions())[1]).toEqual([
    { x: 10, y: 10 },
    { x: 60, y: 10 },
  ]);
});

test('a second finger does not pull the stroke towards it', async () => {
  await drawSignature([FIRST_STROKE]);
  const finger = pressPad({ x: 10, y: 10 });
  finger.moveTo({ x: 60, y: 10 });
  finger.moveTo({ x: 500, y: 300 }, 2);
  finger.cancelAt({ x: 500, y: 300 });

  expect((await savePositions())[1]).toEqual([
    { x: 10, y: 10 },
    { x: 60, y: 10 },
  ]);
});

test('a stroke ends at the edge of the pad, and a new one starts where the finger returns', async () => {
  await drawSignature([
    [
      { x: 500, y: 100 },
      { x: 700, y: 200 },
      { x: 650, y: 300 },
      { x: 590, y: 300 },
    ],
  ]);

  expect(await savePositions()).toEqual([
    [
      { x: 500, y: 100 },
      { x: 600, y: 150 },
    ],
    [{ x: 590, y: 300 }],
  ]);
});

test('strokes drawn before and after a resize share one coordinate space', async () => {
  await drawSignature([FIRST_STROKE]);
  await resizeWindow({ width: 320, height: 568 });
  await drawSignature([SECOND_STROKE]);

  expect(getPad()).toHaveStyle({ width: 288, height: 180 });
  expect(await savePositions()).toEqual(SHORT_STROKES);
});

test('strokes are kept on the way to the larger pad and back', async () => {
  await drawSignature([FIRST_STROKE]);
  await pressButton('Larger pad');
  await drawSignature([SECOND_STROKE]);
  await pressButton('Smaller pad');

  expect(await savePositions()).toEqual(SHORT_STROKES);
});

test('opening the larger pad during a stroke keeps the stroke so far', async () => {
  pressPad({ x: 10, y: 10 }).moveTo({ x: 60, y: 10 });

  await pressButton('Larger pad');

  expect(getPad()).toHaveAccessibleName('Signature pad, 1 stroke');
});

test('drawing a long stroke does not re-render a finished one', async () => {
  await drawSignature([FIRST_STROKE]);
  const propsBefore = getStrokePaths()[0].props;

  const finger = pressPad({ x: 10, y: 10 });
  createLoops(70).forEach((point) => finger.moveTo(point));
  finger.lift();

  expect(getStrokePaths()[0].props).toBe(propsBefore);
});

test('Undo removes the last stroke', async () => {
  await drawSignature([...SHORT_STROKES, [{ x: 5, y: 5 }]]);

  await pressButton('Undo');

  expect(await savePositions()).toEqual(SHORT_STROKES);
});

test('Clear removes every stroke', async () => {
  await drawSignature(SHORT_STROKES);

  await pressButton('Clear');

  expect(getStrokePaths()).toHaveLength(0);
});

test('Undo restores what Clear removed', async () => {
  await drawSignature(SHORT_STROKES);
  await pressButton('Clear');

  await pressButton('Undo');

  expect(await savePositions()).toEqual(SHORT_STROKES);
});

test.each(['Undo', 'Clear'])('%s is disabled on an untouched pad', (name) => {
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('the hint disappears at the first touch', () => {
  expect(screen.getByText('Sign here')).toBeOnTheScreen();

  pressPad({ x: 100, y: 100 });

  expect(screen.queryByText('Sign here')).not.toBeOnTheScreen();
});

test('the baseline has the applicant’s name', () => {
  expect(within(getPad()).getByText('Ana Reyes')).toBeOnTheScreen();
});

test('a screen reader is told how to draw', () => {
  expect(screen.getByHintText(/double-tap and hold, then move your finger/)).toBe(getPad());
});

test('a screen reader hears the count after each stroke', async () => {
  await drawSignature(SHORT_STROKES);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.slice(-2)).toEqual([
    ['Signature pad, 1 stroke'],
    ['Signature pad, 2 strokes'],
  ]);
});
