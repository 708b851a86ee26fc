import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { countCharacters, isBlank, isLongerThan } from './text';

export const MAX_PLAQUE_LINE_COUNT = 4;
export const MAX_PLAQUE_LINE_LENGTH = 30;
/** A line longer than this is reported without being counted or scanned. */
export const MAX_PLAQUE_INPUT_LENGTH = 500;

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

function validatePlaqueLine(line: string, lineIndex: number): PlaqueError[] {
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
