import { DEFAULT_SETTINGS } from '@/domain/drafts';
import type { Settings } from '@/domain/request';
import type { SqlConnection } from '@/services/types';

import { readNullable, readText, type Row } from './columns';
import { upsertRow } from './upsertRow';

export async function selectSettings(connection: SqlConnection): Promise<Settings> {
  const [row] = await connection.getAllAsync<Row>('SELECT * FROM settings', []);
  if (!row) return DEFAULT_SETTINGS;
  return {
    lastPostalCode: readNullable(row, 'last_postal_code', readText),
    disclaimerAcknowledged: row.disclaimer_acknowledged === 1,
  };
}

export async function upsertSettings(connection: SqlConnection, settings: Settings): Promise<void> {
  await upsertRow(connection, 'settings', {
    id: 1,
    last_postal_code: settings.lastPostalCode,
    disclaimer_acknowledged: Number(settings.disclaimerAcknowledged),
  });
}
