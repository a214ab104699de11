import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useToast } from '../components/common/ToastProvider';
import { useAppNavigation } from '../navigation/appNavigation';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmit, type FieldsByErrorCode } from './useFormSubmit';

/**
 * `useFormSubmit` for a screen that closes with a `savedMessage` toast once `saveValues` succeeds.
 * Closing it with unsaved edits asks for confirmation.
 */
export function useSaveAndClose<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  savedMessage: string,
  saveValues: (values: Values) => Promise<unknown>,
  fieldsByErrorCode?: FieldsByErrorCode<Values>,
) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function saveAndClose(values: Values) {
    await saveValues(values);
    showToast({ message: savedMessage });
    allowLeaving();
    navigation.goBack();
  }

  return useFormSubmit(form, saveAndClose, fieldsByErrorCode);
}
