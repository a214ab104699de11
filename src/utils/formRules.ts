import { i18n } from '../i18n/i18n';
import { countCodePoints } from './text';

/** A field's entry in the generated `constraints`, so that the form and the server share its rules. */
export interface FieldConstraints {
  minLength?: number;
  maxLength?: number;
  pattern?: string;
  minimum?: number;
  maximum?: number;
  'x-error-message'?: string;
}

/** Returns the message for the first rule that `text` breaks. A numeric range implies an integer. */
export function findFieldError(text: string, constraints: FieldConstraints): string | undefined {
  const { minLength = 0, maxLength = Infinity, pattern } = constraints;
  if (pattern && !new RegExp(pattern).test(text)) {
    return constraints['x-error-message'] ?? i18n.t('validation.invalid');
  }
  if (countCodePoints(text) < minLength) {
    return i18n.t('validation.minLength', { count: minLength });
  }
  if (countCodePoints(text) > maxLength) {
    return i18n.t('validation.maxLength', { count: maxLength });
  }
  return constraints.minimum === undefined ? undefined : findIntegerError(text, constraints);
}

function findIntegerError(
  text: string,
  { minimum = -Infinity, maximum = Infinity }: FieldConstraints,
) {
  if (!/^-?\d+$/.test(text.trim())) {
    return i18n.t('validation.integer');
  }
  if (Number(text) < minimum) {
    return i18n.t('validation.minimum', { minimum });
  }
  return Number(text) > maximum ? i18n.t('validation.maximum', { maximum }) : undefined;
}
