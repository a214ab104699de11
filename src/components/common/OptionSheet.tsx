import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  onClose(): void;
}

/** A single choice. It closes when an option is chosen. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          >
            <ListRow
              title={option.label}
              description={option.description}
              trailing={option.value === value && <Icon icon={Check} color="primary" />}
            />
          </Touchable>
        ))}
      </ListGroup>
    </Sheet>
  );
}
