import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import type { Brewery } from '../../lib/api/generated/endpoints';
import { IconButton } from '../common/IconButton';
import { layoutStyles, Row } from '../common/Layout';
import { BreweryPickerSheet } from './BreweryPickerSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

interface BreweryFieldProps extends FieldProps {
  /** A brewery ID, or an empty string for none. */
  value: string;
  onChange(breweryId: string, brewery?: Brewery): void;
}

export function BreweryField({ value, onChange, ...fieldProps }: BreweryFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const breweryName = useBreweriesById().get(value)?.name ?? t('breweryPicker.formerMember');
  return (
    <FieldFrame {...fieldProps}>
      <Row>
        <PickerButton
          label={fieldProps.label}
          valueText={value ? breweryName : t('breweryPicker.placeholder')}
          isPlaceholder={!value}
          isInvalid={Boolean(fieldProps.error)}
          onPress={() => setIsOpen(true)}
          style={layoutStyles.fill}
        />
        {fieldProps.isOptional && value !== '' && (
          <IconButton icon={X} label={t('breweryPicker.clear')} onPress={() => onChange('')} />
        )}
      </Row>
      {isOpen && (
        <BreweryPickerSheet
          title={fieldProps.label}
          onSelect={brewery => onChange(brewery.id, brewery)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
