import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Brewery, TrailStop } from '../../lib/api/generated/endpoints';
import { maxStopCount } from '../../utils/trailStops';
import { Button, type ButtonProps } from '../common/Button';
import { useToast } from '../common/ToastProvider';
import { BreweryPickerSheet } from '../form/BreweryPickerSheet';

interface AddStopButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  stops: TrailStop[];
  onAdd(brewery: Brewery): void;
}

/** Offers the breweries that are not among `stops`, nearest to the last stop first. */
export function AddStopButton({ stops, onAdd, ...buttonProps }: AddStopButtonProps) {
  const { t } = useTranslation('trails');
  const showToast = useToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    if (stops.length < maxStopCount) {
      setIsPickerOpen(true);
    } else {
      showToast({ message: t('limits.stops', { count: maxStopCount }), isError: true });
    }
  }

  return (
    <>
      <Button
        label={t('edit.addStop')}
        icon={Plus}
        size="small"
        onPress={openPicker}
        {...buttonProps}
      />
      {isPickerOpen && (
        <BreweryPickerSheet
          title={t('edit.addStop')}
          excludedIds={stops.map(stop => stop.breweryId)}
          origin={stops.at(-1)}
          onSelect={onAdd}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
