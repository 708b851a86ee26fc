import {
  MAX_PLAQUE_INPUT_LENGTH,
  MAX_PLAQUE_LINE_COUNT,
  MAX_PLAQUE_LINE_LENGTH,
  type PlaqueError,
} from './plaque';
import { formatCount } from './text';

function formatCodePoint(character: string): string {
  return `U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
}

export function describePlaqueError(error: PlaqueError): { title: string; detail: string } {
  const line = `line ${error.lineIndex + 1}`;
  switch (error.kind) {
    case 'tooManyLines':
      return { title: `Remove ${line}`, detail: `The limit is ${MAX_PLAQUE_LINE_COUNT} lines` };
    case 'oversized':
      return {
        title: `Shorten ${line} of the wording`,
        detail: `More than ${MAX_PLAQUE_INPUT_LENGTH} characters; the limit is ${MAX_PLAQUE_LINE_LENGTH}`,
      };
    case 'tooLong':
      return {
        title: `Shorten ${line} of the wording`,
        detail: `${error.characterCount} characters; the limit is ${MAX_PLAQUE_LINE_LENGTH}`,
      };
    case 'emoji':
      return {
        title: `Remove ${error.character} from ${line}`,
        detail: 'The wording can’t include emoji',
      };
    case 'controlCharacter':
      return {
        title: `Retype ${line} of the wording`,
        detail: `It has a hidden character (${formatCodePoint(error.character)})`,
      };
  }
}

/** The one-sentence form, shown under the line's input. */
export function describeLineError(error: PlaqueError): string {
  if (error.kind === 'tooLong') {
    const excess = formatCount(error.characterCount - MAX_PLAQUE_LINE_LENGTH, 'character');
    return `Line ${error.lineIndex + 1} is ${excess} too long`;
  }
  const { title, detail } = describePlaqueError(error);
  return `${title}. ${detail}.`;
}
