import { createDraft } from '@/domain/drafts';

import { BENCH_CONTENT, LONG_NAMES_CONTENT } from '../../dev/samples/contents';
import { openSqlite } from '../../test/fakes/sqlite';
import { prepareDatabase } from './prepareDatabase';
import { selectRequests, upsertRequest } from './requestRepository';

const NOW = '2027-01-10T12:00:00.000Z';

let connection;

beforeEach(async () => {
  connection = openSqlite();
  await prepareDatabase(connection);
});

test.each([
  ['an empty draft', { type: 'tree' }],
  ['text in several scripts', LONG_NAMES_CONTENT],
  ['text that looks like SQL', { type: 'tree', label: "'); DROP TABLE requests; --" }],
  ['text that looks like a number', { type: 'tree', label: '007' }],
])('%s is read back unchanged', async (_description, content) => {
  const request = createDraft('id', content, NOW);

  await upsertRequest(connection, request);

  expect((await selectRequests(connection)).requests).toEqual([request]);
});

test('an unticked checklist item is removed', async () => {
  const request = createDraft('id', BENCH_CONTENT, NOW);
  await upsertRequest(connection, { ...request, manualItems: { feesUnderstood: NOW } });

  await upsertRequest(connection, { ...request, manualItems: { familyConsulted: NOW } });

  const { requests } = await selectRequests(connection);
  expect(requests[0].manualItems).toEqual({ familyConsulted: NOW });
});

test.each([
  'DELETE FROM applicants',
  'DELETE FROM dedications',
  "UPDATE requests SET type = 'fountain'",
  "UPDATE requests SET updated_at = 'yesterday'",
  'UPDATE requests SET first_park_name = NULL',
  "UPDATE dedications SET plaque_lines_json = '['",
  "UPDATE dedications SET plaque_lines_json = '[1]'",
  "INSERT INTO checklist_items VALUES ('damaged', 'feesUnderstood', 'never')",
])('a request is unreadable, and hides no other, after: %s', async (corruptingSql) => {
  await upsertRequest(connection, createDraft('damaged', BENCH_CONTENT, NOW));
  await connection.execAsync(corruptingSql);
  await upsertRequest(connection, createDraft('intact', BENCH_CONTENT, NOW));

  expect(await selectRequests(connection)).toEqual({
    requests: [expect.objectContaining({ id: 'intact' })],
    unreadableRequestIds: ['damaged'],
  });
});
