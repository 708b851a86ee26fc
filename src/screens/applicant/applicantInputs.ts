import { Platform } from 'react-native';

import type { FormTextFieldProps } from '@/components/form/FormTextField';
import type { Applicant } from '@/domain/request';

type InputOptions = Omit<FormTextFieldProps<Applicant>, 'form' | 'name'>;

// Android maps the `address-line` hints to the wrong fields, so each platform has its own hint.
export const APPLICANT_INPUTS = {
  firstName: {
    label: 'First name',
    autoComplete: 'given-name',
    textContentType: 'givenName',
    nextField: 'lastName',
  },
  lastName: {
    label: 'Last name',
    autoComplete: 'family-name',
    textContentType: 'familyName',
    nextField: 'street',
  },
  street: {
    label: 'Street',
    icon: 'home-outline',
    autoComplete: 'street-address',
    textContentType: 'streetAddressLine1',
    nextField: 'unit',
  },
  unit: {
    label: 'Unit (optional)',
    autoComplete: Platform.select({ android: 'postal-address-unit' } as const),
    textContentType: 'streetAddressLine2',
    nextField: 'city',
  },
  city: {
    label: 'City',
    autoComplete: Platform.select({ android: 'postal-address-locality' } as const),
    textContentType: 'addressCity',
    nextField: 'postalCode',
  },
  postalCode: {
    label: 'Postal code',
    icon: 'mail-outline',
    autoComplete: 'postal-code',
    textContentType: 'postalCode',
    autoCapitalize: 'characters',
    nextField: 'phone',
  },
  phone: {
    label: 'Phone',
    icon: 'call-outline',
    autoComplete: 'tel',
    textContentType: 'telephoneNumber',
    inputMode: 'tel',
    nextField: 'email',
  },
  email: {
    label: 'E-mail',
    icon: 'at-outline',
    autoComplete: 'email',
    textContentType: 'emailAddress',
    inputMode: 'email',
    autoCapitalize: 'none',
    nextField: 'relationship',
  },
} satisfies Partial<Record<keyof Applicant, InputOptions>>;

export const RELATIONSHIP_SUGGESTIONS = [
  'Spouse or partner',
  'Daughter',
  'Son',
  'Parent',
  'Sibling',
  'Grandchild',
  'Friend',
  'Not applicable',
];
