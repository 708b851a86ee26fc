import { upsertSettings } from '@/database/settingsRepository';
import { runTransaction } from '@/database/transaction';
import type { Settings } from '@/domain/request';

import type { StoreContext } from './context';

export function updateSettings(context: StoreContext, changes: Partial<Settings>): Promise<void> {
  const { connection, queue, state } = context;
  return queue.runExclusive(async () => {
    const settings = { ...state.getState().settings, ...changes };
    await runTransaction(connection, () => upsertSettings(connection, settings));
    state.setState({ settings });
  });
}
