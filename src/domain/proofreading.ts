import { MAX_PLAQUE_INPUT_LENGTH } from './plaque';
import type { Dedication } from './request';
import { MAX_FIELD_LENGTH } from './text';

const YEAR = /\b[12]\d{3}\b/g;
const YEAR_RANGE = /\b([12]\d{3})\s*(?:[\p{Pd}~]|to).*?\b([12]\d{3})\b/gu;
const MIN_NAME_LENGTH = 3;
const MAX_SHORT_NAME_LENGTH = 4;

function findBackwardRanges(lines: string[]): string[] {
  return lines
    .flatMap((line) => [...line.matchAll(YEAR_RANGE)])
    .filter(([, startYear, endYear]) => Number(startYear) > Number(endYear))
    .map(([, startYear, endYear]) => `The years ${startYear} to ${endYear} run backwards.`);
}

function findFutureYears(lines: string[], currentYear: number): string[] {
  return (lines.join(' ').match(YEAR) ?? [])
    .filter((year) => Number(year) > currentYear)
    .map((year) => `${year} is in the future.`);
}

/** True when one insertion, deletion, substitution or transposition turns `left` into `right`. */
function isOneEditApart(left: string, right: string): boolean {
  if (left === right) return false;
  let index = 0;
  while (left[index] === right[index]) index += 1;
  const [leftTail, rightTail] = [left.slice(index), right.slice(index)];
  return (
    leftTail.slice(1) === rightTail ||
    leftTail === rightTail.slice(1) ||
    leftTail.slice(1) === rightTail.slice(1) ||
    leftTail === rightTail.charAt(1) + rightTail.charAt(0) + rightTail.slice(2)
  );
}

function getWords(text: string): string[] {
  return text.normalize('NFC').match(/[\p{L}\p{M}]+/gu) ?? [];
}

function includesWord(words: string[], word: string): boolean {
  return words.some((candidate) => candidate.toLowerCase() === word.toLowerCase());
}

function isLikelyMisspelling(word: string, name: string): boolean {
  // A short name is one letter from many common words, as "Ann" is from "and".
  const isLowerCase = word === word.toLowerCase() && word !== word.toUpperCase();
  if (name.length <= MAX_SHORT_NAME_LENGTH && isLowerCase) return false;
  return isOneEditApart(word.toLowerCase(), name.toLowerCase());
}

function findMisspelledNames(lines: string[], honoreeName: string): string[] {
  const names = getWords(honoreeName);
  const words = getWords(lines.join(' '));
  const otherWords = words.filter((word) => !includesWord(names, word));
  return names
    .filter((name) => name.length >= MIN_NAME_LENGTH && !includesWord(words, name))
    .flatMap((name) =>
      otherWords
        .filter((word) => isLikelyMisspelling(word, name))
        .map((word) => `“${word}” is spelled “${name}” in the honoree’s name.`),
    );
}

/** Returns possible mistakes in the user's words. They never block export. */
export function getProofreadingHints(
  dedication: Pick<Dedication, 'honoreeName' | 'occasion' | 'plaqueLines'>,
  currentYear: number,
): string[] {
  // Oversized text already has an error, so only its start is examined.
  const lines = dedication.plaqueLines.map((line) => line.slice(0, MAX_PLAQUE_INPUT_LENGTH));
  const hints = [
    ...findBackwardRanges(lines),
    ...(dedication.occasion === 'memory' ? findFutureYears(lines, currentYear) : []),
    ...findMisspelledNames(lines, dedication.honoreeName.slice(0, MAX_FIELD_LENGTH)),
  ];
  return [...new Set(hints)];
}
