import { getButton, openSection, pressButton } from '../support/actions';

const openExport = (page, query) => openSection(page, query, 'Export');
const openNextSteps = (page, query) => openSection(page, query, 'Next steps');

async function createPdf(page, query, expectedText) {
  await openExport(page, query);
  await pressButton(page, 'Create PDF');
  await page.getByText(expectedText).waitFor();
}

async function openLastPdf(page, query, expectedText) {
  await openExport(page, query);
  await pressButton(page, /^Your (last )?PDF/);
  await page.getByText(expectedText).waitFor();
}

async function openEmailSheet(page) {
  await openNextSteps(page, 'sample=exported');
  await pressButton(page, /^E-mail your request/);
  await getButton(page, 'Open draft').waitFor();
}

export const EXPORT_STATES = {
  'export-blank': (page) => openExport(page, 'sample=blank'),
  'export-blocked-outdated': (page) => openExport(page, 'sample=outdated'),
  'export-ready': (page) => openExport(page, 'sample=signed'),
  'export-done': (page) => openExport(page, 'sample=exported'),
  async 'export-long-answers'(page) {
    await openExport(page, 'sample=long-names');
    await getButton(page, 'Change signature').scrollIntoViewIfNeeded();
  },
  'export-creating': (page) =>
    createPdf(page, 'sample=signed&fault=print-hang', 'Creating your PDF…'),
  'export-failed': (page) => createPdf(page, 'sample=signed&fault=print-failure', 'Retry'),
  'export-storage-full': (page) => createPdf(page, 'sample=signed&fault=storage-full', 'Retry'),
  'export-missing-pdf': (page) =>
    openLastPdf(page, 'sample=exported&fault=missing-file', 'no longer on this phone'),

  'preview-page': (page) => createPdf(page, 'sample=signed', 'Page 1 of 1'),
  'preview-loading': (page) =>
    openLastPdf(page, 'sample=exported&fault=viewer-hang', 'Opening your PDF…'),
  'preview-fallback': (page) =>
    openLastPdf(page, 'sample=exported&fault=viewer-failure', 'Open the PDF'),
  'preview-outdated': (page) => openLastPdf(page, 'sample=outdated', 'Page 1 of 1'),
  async 'preview-share-outdated'(page) {
    await openLastPdf(page, 'sample=outdated', 'Page 1 of 1');
    await pressButton(page, 'Share');
    await getButton(page, 'Share anyway').waitFor();
  },

  'next-steps-unsent': (page) => openNextSteps(page, 'sample=exported'),
  'next-steps-sent': (page) => openNextSteps(page, 'sample=sent'),
  'next-steps-outdated': (page) => openNextSteps(page, 'sample=outdated'),
  'next-steps-email': openEmailSheet,
  async 'next-steps-no-mail-app'(page) {
    await openEmailSheet(page);
    await pressButton(page, 'Open draft');
  },
  async 'next-steps-date'(page) {
    await openNextSteps(page, 'sample=sent');
    await pressButton(page, /^You sent it/);
    await pressButton(page, 'Another day');
  },
  async 'copy-answers'(page) {
    await openNextSteps(page, 'sample=exported');
    await pressButton(page, /^Copy your answers/);
    await page.context().grantPermissions(['clipboard-write']);
    await pressButton(page, /^Copy First choice/);
  },
};
