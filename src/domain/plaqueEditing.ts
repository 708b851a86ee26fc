import { LINE_BREAK, MAX_PLAQUE_LINE_COUNT, wrapPlaqueText } from './plaque';
import { isBlank } from './text';

/** Returns exactly one value for each field. Surplus lines are appended to the last field. */
export function toPlaqueFields(lines: string[]): string[] {
  const lastIndex = MAX_PLAQUE_LINE_COUNT - 1;
  const leadingFields = Array.from({ length: lastIndex }, (_, index) => lines[index] ?? '');
  return [...leadingFields, lines.slice(lastIndex).join(' ')];
}

export function fitPlaqueLines(lines: string[]): string[] {
  return toPlaqueFields(wrapPlaqueText(lines.join('\n')));
}

/**
 * Replaces the line at `lineIndex` with the lines of `text`, and moves later wording down.
 * The result can have more lines than the plaque has fields.
 */
export function insertPlaqueLines(lines: string[], lineIndex: number, text: string): string[] {
  const followingLines = [...text.split(LINE_BREAK), ...lines.slice(lineIndex + 1)]
    .map((line) => line.replaceAll('\t', ' ').trim())
    .filter((line) => !isBlank(line));
  return [...lines.slice(0, lineIndex), ...followingLines];
}
