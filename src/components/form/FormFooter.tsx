import { useTranslation } from 'react-i18next';
import type { FormSubmission } from '../../hooks/useFormSubmit';
import { isConnectionError } from '../../lib/api/apiError';
import { Banner } from '../common/Banner';
import { Button, type ButtonProps } from '../common/Button';

interface FormFooterProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  submission: FormSubmission;
}

/** A form's submit button, under the error that belongs to no field. */
export function FormFooter({
  submission: { submit, isSubmitting, submitError },
  ...buttonProps
}: FormFooterProps) {
  const { t } = useTranslation();
  const retryAction = isConnectionError(submitError)
    ? { label: t('actions.retry'), onPress: submit }
    : undefined;
  return (
    <>
      {submitError && <Banner tone="danger" message={submitError.message} action={retryAction} />}
      <Button {...buttonProps} isBusy={isSubmitting} onPress={submit} />
    </>
  );
}
