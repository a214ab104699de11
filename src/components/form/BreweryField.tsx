import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import type { Brewery } from '../../lib/api/generated/endpoints';
import { IconButton } from '../common/IconButton';
import { layoutStyles, Row } from '../common/Layout';
import { BreweryPickerSheet } from './BreweryPickerSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

interface BreweryFieldProps<Values extends FieldValues> extends Omit<FieldProps, 'error'> {
  form: UseFormReturn<Values>;
  /** Its value is a brewery ID, or an empty string for none. */
  name: FieldPath<Values>;
  onSelect?(brewery: Brewery, previousBrewery: Brewery | undefined): void;
}

/** A brewery picker bound to react-hook-form. It is required unless `isOptional`. */
export function BreweryField<Values extends FieldValues>({
  form,
  name,
  onSelect,
  ...fieldProps
}: BreweryFieldProps<Values>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { required: !fieldProps.isOptional && t('validation.required') },
  });
  const selectedBrewery = useBreweriesById().get(field.value);
  const breweryName = selectedBrewery?.name ?? t('breweryPicker.formerMember');
  const isEmpty = field.value === '';

  function selectBrewery(brewery: Brewery) {
    field.onChange(brewery.id);
    onSelect?.(brewery, selectedBrewery);
  }

  return (
    <FieldFrame {...fieldProps} error={fieldState.error?.message}>
      <Row>
        <PickerButton
          label={fieldProps.label}
          valueText={isEmpty ? t('breweryPicker.placeholder') : breweryName}
          isPlaceholder={isEmpty}
          isInvalid={fieldState.invalid}
          onPress={() => setIsOpen(true)}
          style={layoutStyles.fill}
        />
        {fieldProps.isOptional && !isEmpty && (
          <IconButton
            icon={X}
            label={t('breweryPicker.clear')}
            onPress={() => field.onChange('')}
          />
        )}
      </Row>
      {isOpen && (
        <BreweryPickerSheet
          title={fieldProps.label}
          onSelect={selectBrewery}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
