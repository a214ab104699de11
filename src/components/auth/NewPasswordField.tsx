import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { constraints } from '../../lib/api/generated/constraints';
import { FormTextField } from '../form/FormTextField';
import { inputPresets } from '../form/inputPresets';

interface NewPasswordFieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPath<Values>;
  label: string;
  nextField?: FieldPath<Values>;
  onSubmitEditing?(): void;
}

export function NewPasswordField<Values extends FieldValues>(props: NewPasswordFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...props}
      hint={t('register.passwordHint', { count: constraints.NewPassword.minLength })}
      constraints={constraints.NewPassword}
      {...inputPresets.newPassword}
    />
  );
}
