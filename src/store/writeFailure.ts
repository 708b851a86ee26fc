import { StorageFullError } from '@/services/errors';

export type WriteFailure = 'storageFull' | 'unknown';

export const WRITE_FAILURE_MESSAGES: Record<WriteFailure, string> = {
  storageFull: 'Your phone’s storage is full. Free some space.',
  unknown: 'Heartwood couldn’t write to your phone’s storage.',
};

export function getWriteFailure(error: unknown): WriteFailure {
  return error instanceof StorageFullError ? 'storageFull' : 'unknown';
}

export function describeWriteFailure(error: unknown): string {
  return WRITE_FAILURE_MESSAGES[getWriteFailure(error)];
}
