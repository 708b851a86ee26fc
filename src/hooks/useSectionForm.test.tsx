import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { BENCH_CONTENT, SAMPLE_APPLICANT } from '../../dev/samples/contents';
import {
  blurInput,
  openSection,
  pressButton,
  readSavedRequest,
  typeText,
} from '../../test/support/app';

const FORMS = [
  { section: 'Applicant', labels: ['First name', 'Street', 'Postal code', 'Phone', 'E-mail'] },
  {
    section: 'Honoree and wording',
    labels: ['Line 1', 'Line 2', 'Line 4', 'Honoree’s name', /^Notes/],
  },
];

// Stored input is as typed, so it can be unformatted, padded, decomposed or invalid.
const typedText = fc.oneof(
  fc.constantFrom(
    ' m5v2t6',
    '+1 (416) 555-0142',
    'Rene\u0301e ',
    ' o’sample@example.com',
    '\u200B',
  ),
  fc.string({ unit: 'grapheme', maxLength: 12 }),
);
const typedContent = fc
  .array(typedText, { minLength: 8, maxLength: 8 })
  .map(([firstName, street, postalCode, phone, email, honoreeName, notes, line]) => ({
    ...BENCH_CONTENT,
    applicant: { ...SAMPLE_APPLICANT, firstName, street, postalCode, phone, email },
    dedication: {
      ...BENCH_CONTENT.dedication,
      honoreeName,
      notes,
      plaqueLines: [line, '', '', ' '],
    },
  }));

/** React gives a host element a new props object each time its component renders. */
function getRenderedProps(label) {
  return screen.getByLabelText(label, { includeHiddenElements: true }).props;
}

describe.each(FORMS)('the $section form', ({ section, labels }) => {
  test('never makes a signature stale when it is opened and left unchanged', async () => {
    const property = fc.asyncProperty(typedContent, async (content) => {
      const services = await openSection(section, { content, stage: 'signed' });

      for (const label of labels) await blurInput(label);
      await pressButton('Back');

      expect((await readSavedRequest(services)).signature.staleReason).toBeNull();
      screen.unmount();
    });
    await fc.assert(property, { seed: 1, numRuns: 8 });
  });

  test('re-renders no other field during typing', async () => {
    const [typedLabel] = labels;
    await openSection(section, { content: BENCH_CONTENT });
    const propsBefore = labels.map(getRenderedProps);

    await typeText(typedLabel, 'Anabel');

    const renderedLabels = labels.filter(
      (label, index) => getRenderedProps(label) !== propsBefore[index],
    );
    expect(renderedLabels).toEqual([typedLabel]);
  });

  test('does not re-render the Requests list during typing', async () => {
    await openSection(section, { content: BENCH_CONTENT, stage: 'signed' });
    const propsBefore = getRenderedProps(/^Margaret Reyes, Bench/);

    await typeText(labels[0], 'Anabel');

    expect(getRenderedProps(/^Margaret Reyes, Bench/) === propsBefore).toBe(true);
  });
});
