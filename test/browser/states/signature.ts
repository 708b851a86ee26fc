import { SAMPLE_STROKES } from '../../../dev/samples/strokes';
import { openSection, pressButton } from '../support/actions';
import { drawSignature, getPad } from '../support/signature';

async function openPad(page, query = 'sample=unsigned') {
  await openSection(page, query, 'Signature');
  await getPad(page).waitFor();
}

async function openSavedSignature(page, query) {
  await openSection(page, query, 'Signature');
  await page.getByRole('img', { name: 'Your saved signature' }).waitFor();
}

async function saveOneStroke(page) {
  await drawSignature(page, SAMPLE_STROKES.slice(-1));
  await pressButton(page, 'Save');
}

export const SIGNATURE_STATES = {
  'signature-empty': (page) => openPad(page),
  'signature-unfinished-request': (page) => openPad(page, 'sample=blank'),
  'signature-unnamed-tree': (page) => openPad(page, 'sample=unnamed-tree'),
  'signature-stale': (page) => openPad(page, 'sample=outdated'),
  'signature-saved': (page) => openSavedSignature(page, 'sample=signed'),
  'signature-saved-long-names': (page) => openSavedSignature(page, 'sample=long-names'),
  async 'signature-again'(page) {
    await openSavedSignature(page, 'sample=long-names');
    await pressButton(page, 'Sign again');
  },
  async 'signature-drawn'(page) {
    await openPad(page);
    await drawSignature(page);
  },
  async 'signature-one-stroke'(page) {
    await openPad(page);
    await saveOneStroke(page);
  },
  async 'signature-save-failed'(page) {
    await openPad(page, 'sample=unsigned&fault=storage-full');
    await drawSignature(page, SAMPLE_STROKES.slice(0, 2));
    await pressButton(page, 'Save');
    await page.getByText('Signature not saved').waitFor();
  },
  async 'signature-leave-dialog'(page) {
    await openPad(page);
    await drawSignature(page, SAMPLE_STROKES.slice(0, 2));
    await pressButton(page, 'Back');
  },
  async 'signature-larger'(page) {
    await openPad(page);
    await pressButton(page, 'Larger pad');
    await drawSignature(page);
  },
  async 'signature-larger-refused'(page) {
    await openPad(page);
    await pressButton(page, 'Larger pad');
    await pressButton(page, 'Save');
  },
};
