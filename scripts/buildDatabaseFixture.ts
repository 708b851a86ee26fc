import { existsSync, writeFileSync } from 'node:fs';

import { prepareDatabase } from '@/database/prepareDatabase';
import { upsertRequest } from '@/database/requestRepository';
import { upsertSettings } from '@/database/settingsRepository';
import { upsertSignature } from '@/database/signatureRepository';
import { createDraft } from '@/domain/drafts';
import type { CommemorativeRequest, Settings } from '@/domain/request';

import { BENCH_CONTENT, LONG_NAMES_CONTENT, TREE_CONTENT } from '../dev/samples/contents';
import { SAMPLE_STROKES } from '../dev/samples/strokes';
import { version } from '../package.json';
import { openSqlite } from '../test/fakes/sqlite';

const FIXTURE_PATH = `test/fixtures/databases/${version}`;
const NOW = '2027-01-10T15:00:00.000Z';

const settings: Settings = { lastPostalCode: 'M4K', disclaimerAcknowledged: true };
const strokes = SAMPLE_STROKES.slice(0, 2).map((stroke) => stroke.slice(0, 2));

/** Together, these requests put a value in every column. */
const requests: CommemorativeRequest[] = [
  createDraft('blank', { type: 'bench' }, NOW),
  {
    ...createDraft('outdated', LONG_NAMES_CONTENT, NOW),
    signature: { pngPath: null, signedAt: '2027-01-09', staleReason: 'both' },
    pdfPath: 'requests/outdated/1/Plaque-request.pdf',
    exportedAt: NOW,
    isPdfOutdated: true,
  },
  {
    ...createDraft('sent', BENCH_CONTENT, NOW),
    signature: {
      pngPath: 'requests/sent/1/signature.png',
      signedAt: '2027-01-10',
      staleReason: null,
    },
    manualItems: { guidelinesReviewed: NOW, familyConsulted: NOW, feesUnderstood: NOW },
    pdfPath: 'requests/sent/2/Bench-request.pdf',
    exportedAt: NOW,
    submittedAt: '2027-01-10',
  },
  {
    ...createDraft('tree', TREE_CONTENT, NOW),
    applicant: { ...TREE_CONTENT.applicant, unit: '4B', contactMethod: 'phone' },
    dedication: {
      ...TREE_CONTENT.dedication,
      notes: 'Near the creek',
      isTaxReceiptRequested: true,
    },
  },
];

/** Writes this release's database, and beside it the JSON of what the database contains. */
async function buildDatabaseFixture(): Promise<void> {
  if (existsSync(`${FIXTURE_PATH}.db`)) {
    throw new Error(`${FIXTURE_PATH}.db exists. A released fixture is never rebuilt.`);
  }
  const connection = openSqlite(`${FIXTURE_PATH}.db`);
  await prepareDatabase(connection);
  await upsertSettings(connection, settings);
  for (const request of requests) {
    await upsertRequest(connection, request);
    if (request.signature)
      await upsertSignature(connection, request.id, request.signature, strokes);
  }
  connection.close();
  writeFileSync(`${FIXTURE_PATH}.json`, JSON.stringify({ settings, strokes, requests }));
}

void buildDatabaseFixture();
