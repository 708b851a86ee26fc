import { REQUEST_TYPE_LABELS } from '@/domain/labels';
import type { CommemorativeRequest } from '@/domain/request';

export function getPdfFileName({ type, dedication }: CommemorativeRequest): string {
  const title = `${REQUEST_TYPE_LABELS[type]} request ${dedication.honoreeName}`;
  const words =
    title
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .match(/[a-z0-9]+/gi) ?? [];
  return `${words.join('-')}.pdf`;
}
