import { MAX_EMAIL_LENGTH } from './text';

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const EMAIL_ADDRESS =
  /^[^\s@.,;:<>()"]+(\.[^\s@.,;:<>()"]+)*@([\p{L}\p{N}][\p{L}\p{N}-]*\.)+\p{L}[\p{L}\p{N}-]+$/u;

/** Folds full-width forms and removes the direction marks that copied contact details carry. */
function cleanPastedText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Returns `text` in upper case without spaces or dashes. */
export function compactPostalCode(text: string): string {
  return cleanPastedText(text)
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}

/** Returns the code as `M5V 2T6`, or null when `text` is not a Canadian postal code. */
export function parsePostalCode(text: string): string | null {
  const code = compactPostalCode(text);
  return /^([A-Z]\d){3}$/.test(code) ? `${code.slice(0, 3)} ${code.slice(3)}` : null;
}

/** Returns the number as `416-555-0142`, or null unless it has 10 digits after an optional 1. */
export function parsePhoneNumber(text: string): string | null {
  // A written +1 is the country code, so it never counts towards the 10 digits.
  const digits = cleanPastedText(text)
    .replace(/^\+\s*1/, '')
    .replace(/\D/g, '');
  const match = /^1?(\d{3})(\d{3})(\d{4})$/.exec(digits);
  return match ? match.slice(1).join('-') : null;
}

/** Returns the trimmed address, or null when `text` does not have the form user@example.com. */
export function parseEmailAddress(text: string): string | null {
  // Smart punctuation on iOS turns a typed apostrophe into U+2019.
  const address = cleanPastedText(text).replaceAll('’', "'");
  return address.length <= MAX_EMAIL_LENGTH && EMAIL_ADDRESS.test(address) ? address : null;
}
