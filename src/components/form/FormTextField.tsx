import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findFieldError, type FieldConstraints } from '../../utils/formRules';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues>
  extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  form: UseFormReturn<Values>;
  /** Its default value must be a string. */
  name: FieldPath<Values>;
  constraints?: FieldConstraints;
  /** Returns the message for a rule that `constraints` cannot express. */
  findError?(text: string): string | undefined;
  /** The field that the keyboard's Next key focuses. */
  nextField?: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form. It is required unless `isOptional`. */
export function FormTextField<Values extends FieldValues>({
  form,
  name,
  constraints = {},
  findError,
  nextField,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const { t } = useTranslation();

  function validateText(text: string) {
    const isBlank = fieldProps.secureTextEntry ? text === '' : text.trim() === '';
    if (isBlank) {
      return fieldProps.isOptional || t('validation.required');
    }
    return findFieldError(text, constraints) ?? findError?.(text) ?? true;
  }

  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: validateText },
  });
  const lastFieldKey = fieldProps.multiline ? 'default' : 'done';
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      characterLimit={fieldProps.multiline ? constraints.maxLength : undefined}
      returnKeyType={nextField ? 'next' : lastFieldKey}
      submitBehavior={nextField ? 'submit' : undefined}
      onSubmitEditing={nextField && (() => form.setFocus(nextField))}
      {...fieldProps}
    />
  );
}
