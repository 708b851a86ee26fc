import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { createFakeServices } from '../../../test/fakes/services';
import { advanceTime, openSection, pressButton, readSavedRequest } from '../../../test/support/app';
import {
  deletePdfFiles,
  EXPORTED_SEED,
  listPdfUris,
  OUTDATED_SEED,
  waitForTransition,
} from '../../../test/support/export';
import { VIEWER_TIMEOUT_MS } from './PdfPages';

async function openPreview(seed = EXPORTED_SEED, overrides = {}) {
  const services = await openSection('Export', seed, { ...createFakeServices(), ...overrides });
  await pressButton(/^Your (last )?PDF/);
  await waitForTransition();
  return services;
}

function queryFallbackButton() {
  return screen.queryByRole('button', { name: 'Open the PDF' });
}

function FailingViewer({ onError }) {
  useEffect(() => onError(), [onError]);
  return null;
}

afterEach(() => jest.restoreAllMocks());

describe('the viewer', () => {
  test('reports the current page and the page count', async () => {
    const PdfViewer = jest.fn(() => null);
    await openPreview(EXPORTED_SEED, { PdfViewer });
    const { onLoad, onPageChange } = PdfViewer.mock.lastCall[0];

    act(() => onLoad(2));
    act(() => onPageChange(2));

    expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('does not re-render when it loads or the page changes', async () => {
    const PdfViewer = jest.fn(() => null);
    await openPreview(EXPORTED_SEED, { PdfViewer });
    const { onLoad, onPageChange } = PdfViewer.mock.lastCall[0];

    act(() => onLoad(2));
    act(() => onPageChange(2));

    expect(PdfViewer).toHaveBeenCalledTimes(1);
  });

  test('stays after the timeout once it has loaded', async () => {
    await openPreview();

    await advanceTime(VIEWER_TIMEOUT_MS);

    expect(screen.getByTestId('pdf-viewer')).toBeOnTheScreen();
  });
});

describe('the fallback', () => {
  test('shows when the viewer throws', async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const PdfViewer = () => {
      throw new Error('Injected viewer failure');
    };

    await openPreview(EXPORTED_SEED, { PdfViewer });

    expect(queryFallbackButton()).toBeOnTheScreen();
  });

  test('shows when the viewer never loads', async () => {
    await openPreview(EXPORTED_SEED, { PdfViewer: () => null });
    expect(queryFallbackButton()).not.toBeOnTheScreen();

    await advanceTime(VIEWER_TIMEOUT_MS);

    expect(queryFallbackButton()).toBeOnTheScreen();
  });

  test('opens the file in the system preview after the viewer reports an error', async () => {
    const services = await openPreview(EXPORTED_SEED, { PdfViewer: FailingViewer });

    await pressButton('Open the PDF');

    expect(services.pdfPrinter.openSystemPreview).toHaveBeenCalledWith(listPdfUris(services)[0]);
  });

  test('suggests Share when the system preview fails', async () => {
    const { pdfPrinter } = await openPreview(EXPORTED_SEED, { PdfViewer: FailingViewer });
    pdfPrinter.openSystemPreview.mockRejectedValueOnce(new Error('Injected'));

    await pressButton('Open the PDF');

    expect(screen.getByText(/Use Share to open it/)).toBeOnTheScreen();
  });
});

describe('Share', () => {
  test('passes the stored file to the share sheet', async () => {
    const services = await openPreview();

    await pressButton('Share');

    const [expectedUri] = listPdfUris(services);
    expect(services.sharing.shareFile).toHaveBeenCalledWith(expectedUri, 'application/pdf');
  });

  test('leaves the request exported and unsent when the share sheet closes', async () => {
    const services = await openPreview();
    const expectedRequest = await readSavedRequest(services);

    await pressButton('Share');

    expect(await readSavedRequest(services)).toEqual(expectedRequest);
  });

  test('reports a share sheet that fails to open', async () => {
    const { sharing } = await openPreview();
    sharing.shareFile.mockRejectedValueOnce(new Error('Injected'));

    await pressButton('Share');

    expect(screen.getByText('Sharing didn’t open. Try again.')).toBeOnTheScreen();
  });

  test.each([
    ['Cancel', 0],
    ['Share anyway', 1],
  ])('of an outdated PDF asks first, and %s shares %i times', async (answer, expectedCount) => {
    const { sharing } = await openPreview(OUTDATED_SEED);

    await pressButton('Share');
    await pressButton(answer);

    expect(sharing.shareFile).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('a missing file', () => {
  test('leads back to Export with the reason', async () => {
    deletePdfFiles(await openSection('Export', EXPORTED_SEED));

    await pressButton('View PDF');

    expect(screen.getByText('Your PDF is no longer on this phone')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Ready for your PDF' })).toBeOnTheScreen();
  });

  test('is no longer reported once the PDF is created again', async () => {
    deletePdfFiles(await openSection('Export', EXPORTED_SEED));
    await pressButton('View PDF');
    await waitForTransition();

    await pressButton('Create PDF');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Your PDF is ready' })).toBeOnTheScreen();
    expect(screen.queryByText('Your PDF is no longer on this phone')).not.toBeOnTheScreen();
  });
});

test('Send it to the City opens Next steps', async () => {
  await openPreview();

  await pressButton(/^Send it to the City/);

  expect(screen.getByRole('heading', { name: 'What happens next' })).toBeOnTheScreen();
});
