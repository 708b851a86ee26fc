import type { UseFormReturn } from 'react-hook-form';

import type { DedicationField } from '@/domain/blockers';
import type { Dedication, RequestType } from '@/domain/request';

export type DedicationForm = UseFormReturn<Dedication>;

export interface DedicationFormProps {
  form: DedicationForm;
  type: RequestType;
  /** The field that the screen was opened to fix. */
  targetField?: DedicationField;
}
