import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { listCacheDirectory, writeCacheFile } from '../../../test/support/nativeDevice';
import { PdfViewer } from './PdfViewer';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-pdf', () => {
  const { View } = jest.requireActual('react-native');
  return function Pdf(props) {
    return <View testID="pdf" {...props} />;
  };
});

const callbacks = { onLoad: jest.fn(), onPageChange: jest.fn(), onError: jest.fn() };

function renderViewer(uri = writeCacheFile('Bench-request-Margaret-Reyes.pdf', '%PDF').uri) {
  render(<PdfViewer uri={uri} width={390} height={600} backgroundColor="white" {...callbacks} />);
}

function findNativeViewer() {
  return screen.findByTestId('pdf');
}

test('displays an uncached copy whose path has no personal data', async () => {
  renderViewer();

  const { source } = (await findNativeViewer()).props;

  expect(source).toEqual({ uri: expect.stringMatching(/\/cache\/Viewer\/[0-9a-f-]{36}\.pdf$/) });
  expect(await new File(source.uri).text()).toBe('%PDF');
});

test('fits the page width inside explicit dimensions', async () => {
  renderViewer();

  expect((await findNativeViewer()).props).toMatchObject({
    fitPolicy: 0,
    style: { width: 390, height: 600 },
  });
});

test.each([
  ['loadComplete', [2, '/path'], 'onLoad', [2]],
  ['pageChanged', [1, 2], 'onPageChange', [1]],
  ['error', [new Error('Load failed')], 'onError', []],
])('maps the %s event', async (eventName, eventArguments, callbackName, expectedArguments) => {
  renderViewer();

  fireEvent(await findNativeViewer(), eventName, ...eventArguments);

  expect(callbacks[callbackName].mock.calls).toEqual([expectedArguments]);
});

test('reports an error when the file is missing', async () => {
  renderViewer('file:///mock/document/missing.pdf');

  await waitFor(() => expect(callbacks.onError).toHaveBeenCalledTimes(1));
});

test('deletes the copy on unmount', async () => {
  renderViewer();
  await findNativeViewer();

  screen.unmount();

  await waitFor(() => expect(listCacheDirectory('Viewer')).toEqual([]));
});
