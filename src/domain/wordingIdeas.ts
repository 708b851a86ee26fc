import { validatePlaqueLines, wrapPlaqueText } from './plaque';
import type { Occasion } from './request';

const NAME = '{name}';

// Each template has at most three lines, which leaves room for a name that needs two.
const TEMPLATES: Record<Occasion, string[][]> = {
  memory: [
    ['In loving memory of', NAME, 'Always with us'],
    [NAME, 'who loved this park', 'in every season'],
    ['Remembering', NAME, 'Rest here a while'],
    ['For', NAME, 'We still walk with you'],
    [NAME, 'So much loved', 'So much missed'],
  ],
  honour: [
    ['In honour of', NAME, 'With love and gratitude'],
    ['With thanks to', NAME, 'for a lifetime of kindness'],
    [NAME, 'who made this city', 'feel like home'],
    ['For', NAME, 'who always has time for us'],
    [NAME, 'A good neighbour', 'and a true friend'],
  ],
  celebration: [
    ['Celebrating', NAME, 'With all our love'],
    ['Welcome to the world', NAME, 'May you grow strong and kind'],
    [NAME, 'Here’s to many more', 'days in the park'],
    ['For', NAME, 'and all the years to come'],
    [NAME, 'Our favourite company', 'in our favourite place'],
  ],
};

function fillTemplate(template: string[], nameLines: string[]): string[] {
  return template.flatMap((line) => (line === NAME ? nameLines : [line]));
}

/** Returns only ideas that fit the plaque. A name that does not fit is reduced to its first word. */
export function getWordingIdeas(occasion: Occasion, honoreeName: string): string[][] {
  const nameVariants = [wrapPlaqueText(honoreeName), honoreeName.trim().split(/\s/, 1)];
  return TEMPLATES[occasion].flatMap((template) =>
    nameVariants
      .map((nameLines) => fillTemplate(template, nameLines))
      .filter((lines) => validatePlaqueLines(lines).length === 0)
      .slice(0, 1),
  );
}
