import { object, string, type ObjectSchema, type StringSchema } from 'yup';

import { parseEmailAddress, parsePhoneNumber, parsePostalCode } from './contact';
import { EMPTY_APPLICANT } from './drafts';
import { CONTACT_METHODS, type Applicant } from './request';
import { getLengthError, isBlank, joinPresent, MAX_EMAIL_LENGTH, normalizeText } from './text';
import { createTextSchema, getFieldErrors, type FieldError } from './validation';

function createRequiredSchema(message: string): StringSchema<string> {
  return createTextSchema((text) => (isBlank(text) ? message : getLengthError(text)));
}

function createParsedSchema(
  parseText: (text: string) => string | null,
  message: string,
  maxLength?: number,
): StringSchema<string> {
  return createTextSchema(
    (text) => getLengthError(text, maxLength) ?? (parseText(text) === null ? message : null),
  );
}

export const applicantSchema: ObjectSchema<Applicant> = object({
  firstName: createRequiredSchema('Enter your first name'),
  lastName: createRequiredSchema('Enter your last name'),
  street: createRequiredSchema('Enter your street address'),
  unit: createTextSchema(getLengthError),
  city: createRequiredSchema('Enter your city'),
  province: createRequiredSchema('Choose your province'),
  postalCode: createParsedSchema(parsePostalCode, 'Enter a postal code like M5V 2T6'),
  phone: createParsedSchema(parsePhoneNumber, 'Enter 10 digits, like 416-555-0142'),
  email: createParsedSchema(
    parseEmailAddress,
    'Enter an e-mail like name@example.com',
    MAX_EMAIL_LENGTH,
  ),
  contactMethod: string().oneOf(CONTACT_METHODS).defined(),
  relationship: createRequiredSchema('Enter your relationship to the honoree'),
});

export function validateApplicant(applicant: Applicant): FieldError<keyof Applicant>[] {
  return getFieldErrors(applicantSchema, applicant);
}

/** Formats each valid value; an invalid one is only trimmed. */
export function normalizeApplicant(applicant: Applicant): Applicant {
  return {
    ...applicant,
    firstName: normalizeText(applicant.firstName),
    lastName: normalizeText(applicant.lastName),
    street: normalizeText(applicant.street),
    unit: normalizeText(applicant.unit),
    city: normalizeText(applicant.city),
    postalCode: parsePostalCode(applicant.postalCode) ?? normalizeText(applicant.postalCode),
    phone: parsePhoneNumber(applicant.phone) ?? normalizeText(applicant.phone),
    email: parseEmailAddress(applicant.email) ?? normalizeText(applicant.email),
    relationship: normalizeText(applicant.relationship),
  };
}

export function getApplicantName({ firstName, lastName }: Applicant): string {
  return joinPresent([normalizeText(firstName), normalizeText(lastName)], ' ');
}

/** Keeps what the user has entered and takes the rest from `source`, except the relationship. */
export function fillApplicant(applicant: Applicant, source: Applicant): Applicant {
  const enteredValues = Object.entries(applicant).filter(
    ([field, value]) => !isBlank(value) && value !== EMPTY_APPLICANT[field as keyof Applicant],
  );
  // The relationship is to a different honoree.
  return { ...source, relationship: '', ...Object.fromEntries(enteredValues) };
}
