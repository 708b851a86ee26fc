import { graphemeSegments } from 'unicode-segmenter/grapheme';

export const MAX_FIELD_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NOTES_LENGTH = 500;
/** In UTF-16 units. No input accepts more, because laying out such text would freeze a screen. */
export const MAX_INPUT_LENGTH = 5000;

const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** True when `text` has only white space and invisible characters. */
export function isBlank(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

/** Counts graphemes, stopping at `maxCount` so that an oversized paste costs no more than that. */
export function countCharacters(text: string, maxCount: number = Infinity): number {
  const segments = graphemeSegments(text);
  let count = 0;
  while (count < maxCount && !segments.next().done) count += 1;
  return count;
}

export function isLongerThan(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCharacters(text, maxLength + 1) > maxLength;
}

/** Returns the message to show beside a field whose `text` exceeds `maxLength`, otherwise null. */
export function getLengthError(text: string, maxLength: number = MAX_FIELD_LENGTH): string | null {
  return isLongerThan(text.trim(), maxLength) ? `Use ${maxLength} characters or fewer` : null;
}

/** Trims `text` and composes its accents. */
export function normalizeText(text: string): string {
  return isBlank(text) ? '' : text.trim().normalize('NFC');
}

export function joinPresent(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
