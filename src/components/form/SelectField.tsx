import { useState } from 'react';
import { OptionSheet, type Option } from '../common/OptionSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  placeholder?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = '',
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  return (
    <FieldFrame {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={selected?.label ?? placeholder}
        isPlaceholder={!selected}
        isInvalid={Boolean(fieldProps.error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
