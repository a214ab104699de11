import { StyleSheet } from 'react-native';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import type { Option } from '../common/OptionSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface RadioChipsFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A single choice among a few short options, all of them visible. */
export function RadioChipsField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: RadioChipsFieldProps<Value>) {
  return (
    <FieldFrame {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} wrap style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            kind="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
