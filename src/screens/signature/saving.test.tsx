import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { BENCH_CONTENT } from '../../../dev/samples/contents';
import { FAKE_PNG_BASE64 } from '../../../test/fakes/services';
import { advanceTime, openSection, pressButton, readSavedRequest } from '../../../test/support/app';
import {
  drawSignature,
  getPad,
  pressPad,
  readSavedPositions,
} from '../../../test/support/signature';
import { SHORT_STROKES } from '../../../test/support/strokes';
import { CAPTURE_TIMEOUT_MS } from './useSignatureSave';

const [FIRST_STROKE] = SHORT_STROKES;

let services;

async function signAndSave(strokes = SHORT_STROKES) {
  await drawSignature(strokes);
  await pressButton('Save');
}

function makeCaptureHang() {
  services.imageCapture.capturePng.mockReturnValue(new Promise(() => undefined));
}

function fillDiskOnce() {
  const error = new Error('database or disk is full');
  jest.spyOn(services.connection, 'runAsync').mockRejectedValueOnce(error);
}

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 23, 30));
  services = await openSection('Signature', { content: BENCH_CONTENT });
  AccessibilityInfo.announceForAccessibility.mockClear();
});

test.each([
  ['an empty pad', [], /Sign with your finger/],
  ['one stroke', [FIRST_STROKE], /Add a dot or a line under your name/],
  ['two dots', [[{ x: 50, y: 50 }], [{ x: 400, y: 50 }]], /Write your name or your initials/],
])('%s is refused with what to do', async (_, strokes, expectedMessage) => {
  await signAndSave(strokes);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect((await readSavedRequest(services)).signature).toBeNull();
});

test('the refusal disappears when the next stroke starts', async () => {
  await signAndSave([FIRST_STROKE]);

  pressPad({ x: 300, y: 300 });

  expect(screen.queryByText('Add one more stroke')).not.toBeOnTheScreen();
});

test('a screen reader hears the refusal after each attempt', async () => {
  await pressButton('Save');
  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Array(2).fill(['The pad is empty. Sign with your finger, then save.']),
  );
});

test('a save shows the thumbnail and the local date', async () => {
  await signAndSave();

  expect(screen.getByRole('img', { name: 'Your saved signature' })).toBeOnTheScreen();
  expect(screen.getByText('January 10, 2027')).toBeOnTheScreen();
});

test('a save is confirmed by speech and a haptic', async () => {
  await signAndSave();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Signature saved');
  expect(services.haptics.playConfirmation).toHaveBeenCalledTimes(1);
});

test('the captured PNG is the only file stored', async () => {
  await signAndSave();

  const { pngPath } = (await readSavedRequest(services)).signature;
  expect([...services.fileEntries]).toEqual([[services.files.getUri(pngPath), FAKE_PNG_BASE64]]);
});

test('the larger pad saves too', async () => {
  await pressButton('Larger pad');

  await signAndSave();

  expect(await readSavedPositions(services)).toEqual(SHORT_STROKES);
});

test('a double tap saves once', async () => {
  await drawSignature(SHORT_STROKES);
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(services.imageCapture.capturePng).toHaveBeenCalledTimes(1);
});

test('a failed capture still saves the strokes', async () => {
  services.imageCapture.capturePng.mockRejectedValue(new Error('RNViewShot is missing'));

  await signAndSave();

  expect(await readSavedPositions(services)).toEqual(SHORT_STROKES);
});

test('a capture that never settles is abandoned, and the strokes are saved', async () => {
  makeCaptureHang();

  await signAndSave();
  await advanceTime(CAPTURE_TIMEOUT_MS);

  expect(await readSavedPositions(services)).toEqual(SHORT_STROKES);
});

test('the pad takes no stroke while it is saving', async () => {
  makeCaptureHang();
  await signAndSave();

  await drawSignature([FIRST_STROKE]);

  expect(getPad()).toHaveAccessibleName('Signature pad, 2 strokes');
});

test('a save during a stroke keeps that stroke, and stores no PNG that lacks it', async () => {
  await drawSignature([FIRST_STROKE]);
  pressPad({ x: 300, y: 300 });

  await pressButton('Save');

  expect(await readSavedPositions(services)).toEqual([FIRST_STROKE, [{ x: 300, y: 300 }]]);
  expect((await readSavedRequest(services)).signature.pngPath).toBeNull();
});

test('a full disk is named as the cause of a failed save', async () => {
  fillDiskOnce();

  await signAndSave();

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test('the same strokes can be saved after a failed save', async () => {
  fillDiskOnce();
  await signAndSave();

  await pressButton('Save');

  expect(await readSavedPositions(services)).toEqual(SHORT_STROKES);
});
