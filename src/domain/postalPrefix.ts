import { compactPostalCode } from './contact';

/** Returns the first three characters of a full postal code or a prefix, or null for other text. */
export function parsePostalPrefix(text: string): string | null {
  return /^([A-Z]\d[A-Z])(?:\d[A-Z]\d)?$/.exec(compactPostalCode(text))?.[1] ?? null;
}
