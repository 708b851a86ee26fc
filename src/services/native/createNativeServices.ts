import { randomUUID } from 'expo-crypto';

import { bundledPostalAreaLookup } from '../postalAreaLookup';
import type { Services } from '../types';
import { loadBlobUtilServices } from './blobUtilServices';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { createDatabaseOpener } from './database';
import { DatePicker } from './DatePicker';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { imageCapture } from './imageCapture';
import { links } from './links';
import { mail } from './mail';
import { pdfPrinter } from './pdfPrinter';
import { createSharing } from './sharing';
import { hideSplashScreen } from './splashScreen';

/** Call once and retain the result: it owns the database handle and NetInfo's configuration. */
export function createNativeServices(): Services {
  const { PdfViewer, excludeDataFromBackup } = loadBlobUtilServices();
  const openConnection = createDatabaseOpener();
  return {
    async openDatabase() {
      await excludeDataFromBackup();
      return openConnection();
    },
    createId: () => randomUUID(),
    hideSplashScreen,
    files: fileStorage,
    pdfPrinter,
    PdfViewer,
    DatePicker,
    sharing: createSharing(),
    imageCapture,
    connectivity: createConnectivity(),
    postalAreaLookup: bundledPostalAreaLookup,
    mail,
    clipboard,
    haptics,
    links,
  };
}
