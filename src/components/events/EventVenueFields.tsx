import { Controller, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { constraints } from '../../lib/api/generated/constraints';
import type { Brewery } from '../../lib/api/generated/endpoints';
import type { Position } from '../../utils/distance';
import { BreweryField } from '../form/BreweryField';
import { FormTextField } from '../form/FormTextField';
import { SelectField } from '../form/SelectField';
import { PinField } from '../map/PinField';
import type { EventFormValues } from './eventFormValues';

/** The server's default, repeated here because the time pickers need the zone before saving. */
const mountainTimeLongitude = -104.92;

function formatVenue(brewery: Brewery): string {
  return `${brewery.name}, ${brewery.city}`;
}

/** The host, venue, pin, region and time zone of the event form. */
export function EventVenueFields({ form }: { form: UseFormReturn<EventFormValues> }) {
  const { t } = useTranslation('events');
  const breweriesById = useBreweriesById();
  const { control } = form;
  const host = useController({ control, name: 'breweryId' });
  const pin = useController({
    control,
    name: 'position',
    rules: { required: t('admin.pinRequired') },
  });

  /** The host's taproom becomes the venue, unless the admin has entered another one. */
  function changeHost(breweryId: string, brewery?: Brewery) {
    const previousHost = breweriesById.get(host.field.value);
    const venue = form.getValues('venue');
    const isDefaultVenue = venue === '' || (previousHost && venue === formatVenue(previousHost));
    host.field.onChange(breweryId);
    if (brewery && isDefaultVenue) {
      form.setValue('venue', formatVenue(brewery), { shouldValidate: true });
      form.setValue('region', brewery.region);
      form.setValue('timeZone', brewery.timeZone);
      pin.field.onChange({ lat: brewery.lat, lng: brewery.lng });
    }
  }

  function changePosition(position: Position) {
    pin.field.onChange(position);
    form.setValue('region', '');
    form.setValue(
      'timeZone',
      position.lng < mountainTimeLongitude ? 'America/Denver' : 'America/Chicago',
    );
  }

  return (
    <>
      <BreweryField
        label={t('admin.host')}
        hint={t('admin.hostHint')}
        isOptional
        error={host.fieldState.error?.message}
        value={host.field.value}
        onChange={changeHost}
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
      <Controller
        control={control}
        name="region"
        render={({ field }) => (
          <SelectField
            label={t('filters.region')}
            options={[
              { value: '', label: t('admin.automaticRegion') },
              ...constraints.Region.enum.map(region => ({ value: region, label: region })),
            ]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field }) => (
          <SelectField
            label={t('admin.timeZone')}
            options={constraints.TimeZone.enum.map(timeZone => ({
              value: timeZone,
              label: t(`admin.timeZones.${timeZone}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
