import { screen } from '@testing-library/react-native';

import { BENCH_CONTENT } from '../../../dev/samples/contents';
import { createFakeServices } from '../../../test/fakes/services';
import {
  openSection,
  pressButton,
  readSavedRequest,
  typeText,
  waitForAutosave,
} from '../../../test/support/app';
import { getLastFocusedLabel } from '../../../test/support/focus';

const NO_LINES = ['', '', '', ''];
const LONG_LINE = 'Sit a while and watch the stars';

function openEditor(plaqueLines, services) {
  const content = { ...BENCH_CONTENT, dedication: { ...BENCH_CONTENT.dedication, plaqueLines } };
  return openSection('Honoree and wording', { content }, services);
}

function getLines() {
  return screen.getAllByLabelText(/^Line \d$/).map((input) => input.props.value);
}

test('typing updates the counter, the line count and the preview', async () => {
  await openEditor(NO_LINES);

  await typeText('Line 1', 'For Nan');

  expect(screen.getByText('7/30')).toBeOnTheScreen();
  expect(screen.getByText('1 of 4 lines')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Plaque preview. For Nan' })).toBeOnTheScreen();
});

test('an overlong line says by how many characters', async () => {
  await openEditor(['x'.repeat(33), '', '', '']);

  expect(screen.getByText('Line 1 is 3 characters too long')).toBeOnTheScreen();
});

test('an emoji is named with its line', async () => {
  await openEditor(['', 'Mum ❤️', '', '']);

  expect(screen.getByText(/Remove ❤️ from line 2/)).toBeOnTheScreen();
});

test('pasting several lines fills and saves the following fields', async () => {
  const services = await openEditor(NO_LINES);

  await typeText('Line 2', 'Nan\r\n1938 – 2025\r\nAlways');
  await waitForAutosave();

  expect(getLines()).toEqual(['', 'Nan', '1938 – 2025', 'Always']);
  expect((await readSavedRequest(services)).dedication.plaqueLines).toEqual(getLines());
});

test('pasting more than four lines keeps the rest and says where', async () => {
  await openEditor(NO_LINES);

  await typeText('Line 1', 'a\nb\nc\nd\ne');

  expect(getLines()).toEqual(['a', 'b', 'c', 'd e']);
  expect(screen.getByText(/the rest is on the last line/)).toBeOnTheScreen();
});

test('a line break typed at the end of a line moves to the next line', async () => {
  await openEditor(['Nan', '', '', '']);

  await typeText('Line 1', 'Nan\n');

  expect(getLines()).toEqual(['Nan', '', '', '']);
  expect(getLastFocusedLabel()).toBe('Line 2');
});

describe('Fit to plaque', () => {
  test('rewraps an overlong line', async () => {
    await openEditor(['Nan', LONG_LINE, '', '']);

    await pressButton('Fit to plaque');

    expect(getLines()).toEqual(['Nan', 'Sit a while and', 'watch the stars', '']);
  });

  test('can be undone', async () => {
    await openEditor(['Nan', LONG_LINE, '', '']);

    await pressButton('Fit to plaque');
    await pressButton('Undo');

    expect(getLines()).toEqual(['Nan', LONG_LINE, '', '']);
  });

  test('withdraws Undo after a further edit', async () => {
    await openEditor(['Nan', LONG_LINE, '', '']);

    await pressButton('Fit to plaque');
    await typeText('Line 4', 'Always');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('keeps and flags text that cannot fit', async () => {
    const text = Array(5).fill(LONG_LINE).join(' ');
    await openEditor([text, '', '', '']);

    await pressButton('Fit to plaque');

    expect(getLines().join(' ')).toBe(text);
    expect(screen.getByText(/^Line 4 is \d+ characters too long/)).toBeOnTheScreen();
  });
});

describe('Wording ideas', () => {
  test('fill empty wording without a question', async () => {
    await openEditor(NO_LINES);

    await pressButton('Wording ideas');
    await pressButton(/^Remembering/);

    expect(getLines()).toEqual(['Remembering', 'Margaret Reyes', 'Rest here a while', '']);
  });

  test.each([
    ['Keep mine', 'Nan'],
    ['Replace', 'Remembering'],
  ])('ask before replacing, and "%s" leaves "%s" on line 1', async (answer, expectedLine) => {
    await openEditor(['Nan', '', '', '']);

    await pressButton('Wording ideas');
    await pressButton(/^Remembering/);
    await pressButton(answer);

    expect(getLines()[0]).toBe(expectedLine);
  });

  test('ask for a missing honoree name first', async () => {
    await openEditor(NO_LINES);

    await typeText('Honoree’s name', '');
    await pressButton('Wording ideas');

    expect(screen.getByText(/Enter the honoree’s name first/)).toBeOnTheScreen();
  });
});

test('a proofreading hint does not block saving', async () => {
  await openEditor(['2025 – 1938', '', '', '']);
  expect(screen.getByText(/run backwards/)).toBeOnTheScreen();

  await pressButton('Save and continue');

  expect(screen.getByRole('heading', { name: 'Signature' })).toBeOnTheScreen();
});

test('Show family shares the preview as a PNG', async () => {
  const services = await openEditor(['Nan', '', '', '']);

  await pressButton('Show family');

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/Plaque-wording\.png$/),
    'image/png',
  );
});

test('Show family reports a failed capture', async () => {
  const services = createFakeServices();
  services.imageCapture.capturePng.mockRejectedValue(new Error('Capture failed'));
  await openEditor(['Nan', '', '', ''], services);

  await pressButton('Show family');

  expect(screen.getByText(/Couldn’t share the picture/)).toBeOnTheScreen();
});
