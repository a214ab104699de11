import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useToast } from '../components/common/ToastProvider';
import { toApiError, type ApiError } from '../lib/api/apiError';
import { useAsyncAction } from './useAsyncAction';
import { useIsMounted } from './useIsMounted';

export type FieldsByErrorCode<Values extends FieldValues> = Partial<
  Record<ApiError['code'], FieldPath<Values>>
>;

/**
 * Validates and saves a form. A server error goes beside the field that it names, or the field that
 * `fieldsByErrorCode` gives for its code. Any other becomes `submitError`, for `FormFooter`. Once
 * the form has closed, an error becomes a toast.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<unknown>,
  fieldsByErrorCode: FieldsByErrorCode<Values> = {},
) {
  const showToast = useToast();
  const isMounted = useIsMounted();
  const [submitError, setSubmitError] = useState<ApiError>();

  function showError(error: unknown) {
    const apiError = toApiError(error);
    const [namedField] = Object.keys(apiError.fields ?? {}) as FieldPath<Values>[];
    const field = fieldsByErrorCode[apiError.code] ?? namedField;
    if (!isMounted()) {
      showToast({ message: apiError.message, isError: true });
    } else if (field && form.getValues(field) !== undefined) {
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
