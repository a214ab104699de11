import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { constraints } from '../../lib/api/generated/constraints';
import type { Brewery, TimeZone } from '../../lib/api/generated/endpoints';
import { measureMeters, type Position } from '../../utils/distance';
import { BreweryField } from '../form/BreweryField';
import { FormTextField } from '../form/FormTextField';
import { PinField } from '../map/PinField';
import type { EventFormValues } from './eventFormValues';

/** A shorter move of the pin keeps the region and time zone, which the admin may have chosen. */
const maxPinCorrectionMeters = 5000;

/** The time pickers need the zone before the event is saved, so the server cannot derive it. */
function getDefaultTimeZone({ lng }: Position): TimeZone {
  const isMountainTime = lng < constraints.TimeZone['x-mountain-time-longitude'];
  return isMountainTime ? 'America/Denver' : 'America/Chicago';
}

function formatVenue(brewery: Brewery): string {
  return `${brewery.name}, ${brewery.city}`;
}

/** The host, venue and pin of the event form. */
export function EventVenueFields({ form }: { form: UseFormReturn<EventFormValues> }) {
  const { t } = useTranslation('events');
  const pin = useController({
    control: form.control,
    name: 'position',
    rules: { required: t('admin.pinRequired') },
  });

  /** The host's taproom becomes the venue, unless the admin has entered another one. */
  function applyHost(brewery: Brewery, previousHost: Brewery | undefined) {
    const venue = form.getValues('venue');
    const isDefaultVenue = venue === '' || (previousHost && venue === formatVenue(previousHost));
    if (isDefaultVenue) {
      form.setValue('venue', formatVenue(brewery), { shouldValidate: true });
      form.setValue('region', brewery.region);
      form.setValue('timeZone', brewery.timeZone);
      pin.field.onChange({ lat: brewery.lat, lng: brewery.lng });
    }
  }

  function changePosition(position: Position) {
    const previousPosition = pin.field.value;
    pin.field.onChange(position);
    if (!previousPosition || measureMeters(previousPosition, position) > maxPinCorrectionMeters) {
      form.setValue('region', '');
      form.setValue('timeZone', getDefaultTimeZone(position));
    }
  }

  return (
    <>
      <BreweryField
        form={form}
        name="breweryId"
        label={t('admin.host')}
        hint={t('admin.hostHint')}
        isOptional
        onSelect={applyHost}
      />
      <FormTextField
        form={form}
        name="venue"
        label={t('admin.venue')}
        placeholder={t('admin.venuePlaceholder')}
        constraints={constraints.EventInput.venue}
        autoCapitalize="words"
      />
      <PinField
        label={t('admin.pin')}
        error={pin.fieldState.error?.message}
        value={pin.field.value ?? undefined}
        onChange={changePosition}
      />
    </>
  );
}
