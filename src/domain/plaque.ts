import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { countCharacters, isBlank, isLongerThan } from './text';

export const MAX_PLAQUE_LINE_COUNT = 4;
export const MAX_PLAQUE_LINE_LENGTH = 30;
/** A line longer than this is reported without being counted or scanned. */
export const MAX_PLAQUE_INPUT_LENGTH = 500;

export const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;

export type PlaqueError =
  | { kind: 'tooManyLines'; lineIndex: number }
  | { kind: 'oversized'; lineIndex: number }
  | { kind: 'tooLong'; lineIndex: number; characterCount: number }
  | { kind: 'emoji' | 'controlCharacter'; lineIndex: number; character: string };

// Pictographs below U+10000, such as ♥ and ✝, are text unless U+FE0F follows them.
const EMOJI =
  /\p{Emoji_Presentation}|(?=[\u{10000}-\u{10FFFF}])\p{Extended_Pictographic}|\uFE0F|\u20E3/u;
// Control characters, line separators, and bidirectional embeddings, overrides and isolates.
const CONTROL_CHARACTER = /[\p{Cc}\u2028-\u202E\u2066-\u2069]/u;

export function validatePlaqueLine(line: string, lineIndex: number): PlaqueError[] {
  if (lineIndex >= MAX_PLAQUE_LINE_COUNT && !isBlank(line)) {
    return [{ kind: 'tooManyLines', lineIndex }];
  }
  if (isLongerThan(line, MAX_PLAQUE_INPUT_LENGTH)) return [{ kind: 'oversized', lineIndex }];

  const errors: PlaqueError[] = [];
  const emoji = [...splitGraphemes(line)].find((grapheme) => EMOJI.test(grapheme));
  if (emoji) errors.push({ kind: 'emoji', lineIndex, character: emoji });

  const control = CONTROL_CHARACTER.exec(line)?.[0];
  if (control) errors.push({ kind: 'controlCharacter', lineIndex, character: control });

  const characterCount = countCharacters(line);
  if (characterCount > MAX_PLAQUE_LINE_LENGTH && !isBlank(line)) {
    errors.push({ kind: 'tooLong', lineIndex, characterCount });
  }
  return errors;
}

/** Blank wording is valid here; whether a request needs wording depends on its type. */
export function validatePlaqueLines(lines: string[]): PlaqueError[] {
  return lines.flatMap(validatePlaqueLine);
}

export function countPlaqueLines(lines: string[]): number {
  return lines.filter((line) => !isBlank(line)).length;
}

/** Drops blank lines before and after the wording; a blank line inside it is spacing. */
export function trimPlaqueLines(lines: string[]): string[] {
  const hasText = (line: string): boolean => !isBlank(line);
  return lines.slice(Math.max(lines.findIndex(hasText), 0), lines.findLastIndex(hasText) + 1);
}

/** Packs `tokens` greedily. A token longer than `maxLength` stays whole on its own line. */
function packTokens(tokens: string[], separator: string, maxLength: number): string[] {
  const lines: string[] = [];
  for (const token of tokens) {
    const lastLine = lines.at(-1);
    const fitsLastLine = lastLine && !isLongerThan(lastLine + separator + token, maxLength);
    if (fitsLastLine) lines[lines.length - 1] = lastLine + separator + token;
    else lines.push(token);
  }
  return lines;
}

function splitWords(text: string): string[] {
  const words = text.split(/\s+/).filter((word) => !isBlank(word));
  // Chinese and Japanese have no spaces, so an overlong run breaks after its punctuation.
  return words.flatMap((word) =>
    packTokens(word.split(/(?<=[，。、；！？])/), '', MAX_PLAQUE_LINE_LENGTH),
  );
}

/** Uses the fewest lines, then evens their lengths, because the plaque centres each line. */
function wrapParagraph(paragraph: string): string[] {
  const words = splitWords(paragraph);
  let lines = packTokens(words, ' ', MAX_PLAQUE_LINE_LENGTH);
  if (lines.length === 1 || lines.length > MAX_PLAQUE_LINE_COUNT) return lines;

  for (let maxLength = MAX_PLAQUE_LINE_LENGTH - 1; maxLength > 0; maxLength -= 1) {
    const narrowerLines = packTokens(words, ' ', maxLength);
    if (narrowerLines.length > lines.length) break;
    lines = narrowerLines;
  }
  return lines;
}

/**
 * Wraps `text` at word boundaries, keeping its own line breaks when the result fits the plaque.
 * Drops no word: text that cannot fit yields extra or overlong lines.
 */
export function wrapPlaqueText(text: string): string[] {
  const lines = text.split(LINE_BREAK).flatMap(wrapParagraph);
  return lines.length <= MAX_PLAQUE_LINE_COUNT ? lines : wrapParagraph(text);
}
