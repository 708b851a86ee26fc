import { render } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';

import { excludeDataFromBackup } from './backupExclusion';
import { loadBlobUtilServices } from './blobUtilServices';
import { PdfViewer } from './PdfViewer';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('react-native-blob-util', () => ({}));

test('a native build gets the PDF viewer and the backup exclusion', () => {
  isRunningInExpoGo.mockReturnValue(false);

  expect(loadBlobUtilServices()).toEqual({ PdfViewer, excludeDataFromBackup });
});

test('the viewer in Expo Go reports an error, so that the screen shows its fallback', () => {
  isRunningInExpoGo.mockReturnValue(true);
  const services = loadBlobUtilServices();
  const onError = jest.fn();

  render(<services.PdfViewer uri="file:///a.pdf" onError={onError} />);

  expect(onError).toHaveBeenCalledTimes(1);
});
