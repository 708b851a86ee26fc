import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { BENCH_CONTENT } from '../../../dev/samples/contents';
import { SAMPLE_STROKES } from '../../../dev/samples/strokes';
import {
  openRequest,
  openSection,
  pressButton,
  pressSection,
  readSavedRequest,
} from '../../../test/support/app';
import { drawSignature, getPad, readSavedPositions } from '../../../test/support/signature';
import { SHORT_STROKES } from '../../../test/support/strokes';

const UNSIGNED_SEED = { content: BENCH_CONTENT };
const SIGNED_SEED = { content: BENCH_CONTENT, stage: 'signed' };
const STALE_SEED = {
  ...SIGNED_SEED,
  laterChanges: { applicant: { ...BENCH_CONTENT.applicant, lastName: 'Santos' } },
};

async function signAndSave() {
  await drawSignature(SHORT_STROKES);
  await pressButton('Save');
}

function getOverviewRow() {
  return screen.getByRole('button', { name: /^Signature,/ });
}

describe('before signing', () => {
  test('the introduction says what is being signed', async () => {
    await openSection('Signature', UNSIGNED_SEED);

    expect(
      screen.getByText(/^A bench for Margaret Reyes in Riverdale Park East\./),
    ).toBeOnTheScreen();
  });

  test('an unfinished request has a note that later edits mean signing again', async () => {
    await openSection('Signature', { content: { type: 'bench' } });

    expect(screen.getByText(/aren’t finished yet.*you will sign again/)).toBeOnTheScreen();
  });

  test('an unfinished request can be signed', async () => {
    const services = await openSection('Signature', { content: { type: 'bench' } });

    await signAndSave();

    expect(await readSavedPositions(services)).toEqual(SHORT_STROKES);
  });
});

describe('leaving', () => {
  beforeEach(() => openSection('Signature', UNSIGNED_SEED));

  test('an empty pad closes without a question', async () => {
    await pressButton('Back');

    expect(getOverviewRow()).toHaveTextContent(/Not signed yet/);
  });

  test('Keep signing returns to the unsaved strokes', async () => {
    await drawSignature(SHORT_STROKES);

    await pressButton('Back');
    await pressButton('Keep signing');

    expect(getPad()).toHaveAccessibleName('Signature pad, 2 strokes');
  });

  test('Discard closes the screen without saving', async () => {
    await drawSignature(SHORT_STROKES);

    await pressButton('Back');
    await pressButton('Discard');

    expect(getOverviewRow()).toHaveTextContent(/Not signed yet/);
  });

  test('a saved signature closes without a question', async () => {
    await signAndSave();

    await pressButton('Back');

    expect(getOverviewRow()).toHaveTextContent(/Signed/);
  });
});

test('Android’s back button returns from the larger pad to the smaller one', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSection('Signature', UNSIGNED_SEED);
  await pressButton('Larger pad');
  const [, handleBackPress] = addBackListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByRole('button', { name: 'Larger pad' })).toBeOnTheScreen();
});

describe('a saved signature', () => {
  test('Continue opens Export when nothing else is left', async () => {
    await openSection('Signature', SIGNED_SEED);

    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'Export' })).toBeOnTheScreen();
  });

  test('it stays when signing again is abandoned', async () => {
    const services = await openSection('Signature', SIGNED_SEED);

    await pressButton('Sign again');
    await drawSignature(SHORT_STROKES);
    await pressButton('Back');
    await pressButton('Discard');

    expect(await readSavedPositions(services)).toHaveLength(SAMPLE_STROKES.length);
  });

  test('its PNG is deleted when a new signature is saved', async () => {
    const services = await openSection('Signature', UNSIGNED_SEED);
    await signAndSave();
    const previousPath = (await readSavedRequest(services)).signature.pngPath;

    await pressButton('Sign again');
    await signAndSave();

    expect(await services.files.exists(previousPath)).toBe(false);
    expect(services.fileEntries.size).toBe(1);
  });

  test.each(['{not JSON', '[1, 2]'])('the stored strokes %s give a message', async (json) => {
    const { connection } = await openRequest(SIGNED_SEED);
    await connection.runAsync('UPDATE signatures SET strokes_json = ?', [json]);

    await pressSection('Signature');

    expect(screen.getByText('Couldn’t show your signature')).toBeOnTheScreen();
  });
});

describe('a stale signature', () => {
  test('the screen says that it needs re-signing, and why', async () => {
    await openSection('Signature', STALE_SEED);

    expect(screen.getByText('Needs re-sign')).toBeOnTheScreen();
    expect(screen.getByText('Your details changed after you signed.')).toBeOnTheScreen();
  });

  test('it is replaced by drawing and saving, with no other tap', async () => {
    const services = await openSection('Signature', STALE_SEED);

    await signAndSave();

    expect((await readSavedRequest(services)).signature.staleReason).toBeNull();
  });
});
