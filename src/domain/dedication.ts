import { boolean, array, object, string, type ObjectSchema } from 'yup';

import { OCCASIONS, type Dedication, type RequestType } from './request';
import { getLengthError, isBlank, MAX_NOTES_LENGTH, normalizeText } from './text';
import { createTextSchema, getFieldErrors, type FieldError } from './validation';

export function isDedicationRequired(type: RequestType): boolean {
  return type !== 'tree';
}

/** The plaque lines have their own rules, in `validatePlaqueLines`. */
export function createDedicationSchema(type: RequestType): ObjectSchema<Dedication> {
  const isRequired = isDedicationRequired(type);
  return object({
    honoreeName: createTextSchema((text) =>
      isRequired && isBlank(text) ? 'Enter the honoree’s name' : getLengthError(text),
    ),
    occasion: string()
      .oneOf(OCCASIONS)
      .nullable()
      .defined()
      .test('required', 'Choose an occasion', (occasion) => !isRequired || occasion !== null),
    plaqueLines: array(string().defined()).defined(),
    treeSpecies: createTextSchema((text) => (type === 'tree' ? getLengthError(text) : null)),
    notes: createTextSchema((text) => getLengthError(text, MAX_NOTES_LENGTH)),
    isCertificateRequested: boolean().defined(),
    isTaxReceiptRequested: boolean().defined(),
  });
}

export function validateDedication(
  dedication: Dedication,
  type: RequestType,
): FieldError<keyof Dedication>[] {
  return getFieldErrors(createDedicationSchema(type), dedication);
}

export function normalizeDedication(dedication: Dedication): Dedication {
  return {
    ...dedication,
    honoreeName: normalizeText(dedication.honoreeName),
    plaqueLines: dedication.plaqueLines.map(normalizeText),
    notes: normalizeText(dedication.notes),
    treeSpecies: normalizeText(dedication.treeSpecies),
  };
}
