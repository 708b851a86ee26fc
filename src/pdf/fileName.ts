import { REQUEST_TYPE_LABELS } from '@/domain/labels';
import type { CommemorativeRequest } from '@/domain/request';

const MAX_STEM_LENGTH = 80;

/** Latin letters that Unicode does not decompose into an ASCII letter and an accent. */
// prettier-ignore
const ASCII_SPELLINGS: Record<string, string> = {
  Æ: 'Ae', æ: 'ae', Œ: 'Oe', œ: 'oe', Ø: 'O', ø: 'o', Ł: 'L', ł: 'l',
  Đ: 'D', đ: 'd', Ð: 'D', ð: 'd', Þ: 'Th', þ: 'th', Ħ: 'H', ħ: 'h', ß: 'ss', ı: 'i',
};

function getAsciiWords(text: string): string[] {
  const letters = text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/\p{L}/gu, (letter) => ASCII_SPELLINGS[letter] ?? letter);
  return letters.match(/[A-Za-z0-9]+/g) ?? [];
}

/** Names the file after the honoree, or after the first park if that name has no Latin letter. */
export function getPdfFileName({ type, dedication, parkChoices }: CommemorativeRequest): string {
  const honoreeWords = getAsciiWords(dedication.honoreeName);
  const subjectWords = honoreeWords.some((word) => /[A-Za-z]/.test(word))
    ? honoreeWords
    : getAsciiWords(parkChoices.first?.parkName ?? '');
  const stem = [...getAsciiWords(REQUEST_TYPE_LABELS[type]), 'request', ...subjectWords].join('-');
  return `${stem.slice(0, MAX_STEM_LENGTH).replace(/-$/, '')}.pdf`;
}
