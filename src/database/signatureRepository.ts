import type { Signature } from '@/domain/request';
import type { Stroke } from '@/domain/signature';
import type { SqlConnection } from '@/services/types';

import { readText, type Row } from './columns';
import { upsertRow } from './upsertRow';

export async function upsertSignature(
  connection: SqlConnection,
  requestId: string,
  signature: Omit<Signature, 'staleReason'>,
  strokes: Stroke[],
): Promise<void> {
  await upsertRow(connection, 'signatures', {
    request_id: requestId,
    png_path: signature.pngPath,
    signed_at: signature.signedAt,
    strokes_json: JSON.stringify(strokes),
  });
}

export async function selectStrokes(
  connection: SqlConnection,
  requestId: string,
): Promise<Stroke[]> {
  const [row] = await connection.getAllAsync<Row>(
    'SELECT strokes_json FROM signatures WHERE request_id = ?',
    [requestId],
  );
  if (!row) throw new Error(`No signatures row has request_id ${requestId}`);
  return JSON.parse(readText(row, 'strokes_json'));
}
