import { useTranslation } from 'react-i18next';
import type { FormSubmission } from '../../hooks/useFormSubmit';
import { isConnectionError } from '../../lib/api/apiError';
import { Banner } from '../common/Banner';
import { Button, type ButtonProps } from '../common/Button';

interface FormFooterProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  submission: FormSubmission;
  /** Repeats the error of a field that takes no focus and so can be outside the viewport. */
  fieldError?: string;
}

/** A form's submit button, under the error that belongs to no field. */
export function FormFooter({
  submission: { submit, isSubmitting, submitError },
  fieldError,
  ...buttonProps
}: FormFooterProps) {
  const { t } = useTranslation();
  const errorMessage = submitError?.message ?? fieldError;
  const retryAction = isConnectionError(submitError)
    ? { label: t('actions.retry'), onPress: submit }
    : undefined;
  return (
    <>
      {errorMessage !== undefined && (
        <Banner tone="danger" message={errorMessage} action={retryAction} />
      )}
      <Button {...buttonProps} isBusy={isSubmitting} onPress={submit} />
    </>
  );
}
