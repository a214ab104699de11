import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { toApiError, type ApiError } from '../lib/api/apiError';
import { useAsyncAction } from './useAsyncAction';

export type FieldsByErrorCode<Values extends FieldValues> = Partial<
  Record<ApiError['code'], FieldPath<Values>>
>;

/**
 * Validates and saves a form. A server error goes beside the field that it names, or the field that
 * `fieldsByErrorCode` gives for its code. Any other becomes `submitError`, for `FormFooter`.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<unknown>,
  fieldsByErrorCode: FieldsByErrorCode<Values> = {},
) {
  const [submitError, setSubmitError] = useState<ApiError>();

  function showError(error: unknown) {
    const apiError = toApiError(error);
    const [namedField] = Object.keys(apiError.fields ?? {}) as FieldPath<Values>[];
    const field = fieldsByErrorCode[apiError.code] ?? namedField;
    if (field && form.getValues(field) !== undefined) {
      form.setError(
        field,
        { type: apiError.code, message: apiError.message },
        { shouldFocus: true },
      );
    } else {
      setSubmitError(apiError);
    }
  }

  const [submit, isSubmitting] = useAsyncAction(async () => {
    setSubmitError(undefined);
    await form.handleSubmit(saveValues)();
  }, showError);

  return { submit: () => submit(), isSubmitting, submitError };
}

export type FormSubmission = ReturnType<typeof useFormSubmit>;
