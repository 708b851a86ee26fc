import { string, ValidationError, type AnyObjectSchema, type StringSchema } from 'yup';

export interface FieldError<Field extends string> {
  field: Field;
  message: string;
}

/** Builds a schema from a function that returns the user-facing error for a value, or null. */
export function createTextSchema(getError: (text: string) => string | null): StringSchema<string> {
  return string()
    .defined()
    .test('text', (text, context) => {
      const message = getError(text);
      return message === null || context.createError({ message });
    });
}

/** Returns the errors of `values` in the order of the schema's fields. */
export function getFieldErrors<Values extends object>(
  schema: AnyObjectSchema,
  values: Values,
): FieldError<keyof Values & string>[] {
  try {
    schema.validateSync(values, { abortEarly: false, strict: true, disableStackTrace: true });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = Object.keys(schema.fields) as (keyof Values & string)[];
    return fields.flatMap((field) => {
      const fieldError = error.inner.find(({ path }) => path === field);
      return fieldError ? [{ field, message: fieldError.message }] : [];
    });
  }
}
