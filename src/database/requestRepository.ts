import type { CommemorativeRequest } from '@/domain/request';
import type { SqlConnection } from '@/services/types';

import { readText, type Row } from './columns';
import { parseRequestRow } from './parseRequestRow';
import { createApplicantRow, createDedicationRow, createRequestRow } from './requestRows';
import { upsertRow } from './upsertRow';

export interface StoredRequests {
  requests: CommemorativeRequest[];
  unreadableRequestIds: string[];
}

/** Returns the requests newest first. A malformed request does not affect the others. */
export async function selectRequests(connection: SqlConnection): Promise<StoredRequests> {
  const rows = await connection.getAllAsync<Row>(
    `SELECT requests.*, applicants.*, dedications.*, signatures.png_path, signatures.signed_at,
       (SELECT json_group_object(key, done_at) FROM checklist_items
        WHERE checklist_items.request_id = requests.id) AS manual_items_json
     FROM requests
     LEFT JOIN applicants ON applicants.request_id = requests.id
     LEFT JOIN dedications ON dedications.request_id = requests.id
     LEFT JOIN signatures ON signatures.request_id = requests.id
     ORDER BY requests.created_at DESC, requests.rowid DESC`,
    [],
  );

  const result: StoredRequests = { requests: [], unreadableRequestIds: [] };
  for (const row of rows) {
    try {
      result.requests.push(parseRequestRow(row));
    } catch {
      result.unreadableRequestIds.push(readText(row, 'id'));
    }
  }
  return result;
}

/** Writes everything except the `signatures` row. Call inside a transaction. */
export async function upsertRequest(
  connection: SqlConnection,
  request: CommemorativeRequest,
): Promise<void> {
  await upsertRow(connection, 'requests', createRequestRow(request));
  await upsertRow(connection, 'applicants', createApplicantRow(request));
  await upsertRow(connection, 'dedications', createDedicationRow(request));
  await connection.runAsync('DELETE FROM checklist_items WHERE request_id = ?', [request.id]);
  for (const [key, doneAt] of Object.entries(request.manualItems)) {
    await upsertRow(connection, 'checklist_items', {
      request_id: request.id,
      key,
      done_at: doneAt,
    });
  }
}

/** The foreign keys cascade to every child table. */
export async function deleteRequestRows(
  connection: SqlConnection,
  requestId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM requests WHERE id = ?', [requestId]);
}

export async function deleteAllRows(connection: SqlConnection): Promise<void> {
  await connection.execAsync('DELETE FROM requests; DELETE FROM settings;');
}
