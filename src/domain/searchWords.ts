/** Pairs a word with its abbreviation or its other spelling. */
const SYNONYM_PAIRS = [
  ['avenue', 'ave'],
  ['boulevard', 'blvd'],
  ['center', 'centre'],
  ['court', 'crt'],
  ['crescent', 'cres'],
  ['doctor', 'dr'],
  ['drive', 'dr'],
  ['east', 'e'],
  ['harbor', 'harbour'],
  ['mount', 'mt'],
  ['north', 'n'],
  ['road', 'rd'],
  ['saint', 'st'],
  ['south', 's'],
  ['square', 'sq'],
  ['street', 'st'],
  ['west', 'w'],
] as const;

const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufeff]/g;
const APOSTROPHES = /['‘’ʼ`´]/g;
const FULL_STOP_AFTER_INITIAL = /\b([a-z])\./g;
const WORD = /[\p{L}\p{N}]+/gu;

/** Splits `text` into lower-case words without accents or punctuation; `E.T.` gives `et`. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(ACCENTS_AND_INVISIBLES, '')
    .toLowerCase()
    .replace(FULL_STOP_AFTER_INITIAL, '$1')
    .replaceAll('&', ' and ');
  return foldedText.match(WORD) ?? [];
}

const SYNONYMS = new Map<string, string[]>();
for (const [word, synonym] of SYNONYM_PAIRS) {
  SYNONYMS.set(word, [word, synonym]);
  SYNONYMS.set(synonym, [...(SYNONYMS.get(synonym) ?? [synonym]), word]);
}

/** Returns `word` and the other ways to write it: `st` gives `st`, `saint` and `street`. */
export function getSynonyms(word: string): string[] {
  return SYNONYMS.get(word) ?? [word];
}
