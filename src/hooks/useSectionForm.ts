import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

import { getBlockers } from '@/domain/blockers';
import type { CommemorativeRequest } from '@/domain/request';

import { useAppStore } from './useAppStore';
import { useSectionNavigation } from './useSectionNavigation';

type FormSection = 'applicant' | 'dedication';

interface SectionFormOptions<Section extends FormSection> {
  /** The request as it was when the screen opened. */
  request: CommemorativeRequest;
  section: Section;
  schema: AnyObjectSchema;
  /** The field that the screen was opened to fix. */
  targetField?: string;
}

interface SectionForm<Values extends object> {
  form: UseFormReturn<Values>;
  /** Continues to the next section, or shows every error and moves to the first. */
  submitForm: () => void;
}

/** A form whose every change, valid or not, goes to the store's autosave. */
export function useSectionForm<Section extends FormSection>(
  options: SectionFormOptions<Section>,
): SectionForm<CommemorativeRequest[Section]> {
  type Values = CommemorativeRequest[Section];
  const { request, section, schema, targetField } = options;
  const store = useAppStore();
  const { continueFromSection } = useSectionNavigation(request.id);
  const form = useForm<Values>({
    defaultValues: request[section] as DefaultValues<Values>,
    resolver: yupResolver(schema),
    mode: 'onTouched',
    shouldFocusError: false,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // react-hook-form mutates its values in place, so the store needs a copy.
        callback: ({ values }) =>
          store.editRequest(request.id, { [section]: structuredClone(values) }),
      }),
    [form, request.id, section, store],
  );

  // An error in earlier input is shown at once; an empty field waits until it is left.
  useEffect(() => {
    for (const [field, value] of Object.entries(request[section])) {
      if ((typeof value === 'string' && value) || field === targetField) {
        form.setValue(field as Path<Values>, value, { shouldTouch: true, shouldValidate: true });
      }
    }
  }, [form, request, section, targetField]);

  function continueOrFocusError(): void {
    void store.flushEdits();
    const editedRequest = store.getState().requests[request.id] ?? request;
    const blocker = getBlockers(editedRequest).find((candidate) => candidate.section === section);
    if (blocker && 'field' in blocker) form.setFocus(blocker.field as Path<Values>);
    else continueFromSection(section);
  }

  const submitForm = form.handleSubmit(continueOrFocusError, continueOrFocusError);
  return { form, submitForm: () => void submitForm() };
}
