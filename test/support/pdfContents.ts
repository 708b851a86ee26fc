import { MAX_PLAQUE_LINE_LENGTH } from '@/domain/plaque';
import { MAX_EMAIL_LENGTH, MAX_FIELD_LENGTH, MAX_NOTES_LENGTH } from '@/domain/text';

import {
  BENCH_CONTENT,
  RIVERDALE_CHOICE,
  SAMPLE_APPLICANT,
  WITHROW_CHOICE,
} from '../../dev/samples/contents';

/** Fills each free-text field of a tree request with `createValue(fieldName, maxLength)`. */
function fillFields(createValue) {
  const values = [];
  function addValue(fieldName, maxLength = MAX_FIELD_LENGTH) {
    values.push(createValue(fieldName, maxLength));
    return values.at(-1);
  }

  const content = {
    type: 'tree',
    parkChoices: {
      first: { ...RIVERDALE_CHOICE, preferredLocation: addValue('spot1') },
      second: { ...WITHROW_CHOICE, preferredLocation: addValue('spot2') },
    },
    applicant: {
      ...SAMPLE_APPLICANT,
      firstName: addValue('first'),
      lastName: addValue('last'),
      street: addValue('street'),
      unit: addValue('unit'),
      city: addValue('city'),
      email: addValue('email', MAX_EMAIL_LENGTH),
      relationship: addValue('relationship'),
    },
    dedication: {
      ...BENCH_CONTENT.dedication,
      honoreeName: addValue('honoree'),
      treeSpecies: addValue('species'),
      notes: addValue('notes', MAX_NOTES_LENGTH),
      plaqueLines: [1, 2, 3, 4].map((number) => addValue(`line${number}`, MAX_PLAQUE_LINE_LENGTH)),
    },
  };
  return [content, values];
}

export const [MAX_LENGTH_CONTENT, MAX_LENGTH_VALUES] = fillFields((fieldName, maxLength) =>
  fieldName.padEnd(maxLength, 'W'),
);

export const [MARKUP_CONTENT, MARKUP_VALUES] = fillFields(
  (fieldName) => `<script>&amp;"'${fieldName}`,
);
