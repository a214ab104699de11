import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCheckInRules } from '../../hooks/useCheckInRules';
import { constraints } from '../../lib/api/generated/constraints';
import { findZip } from '../../utils/localities';
import { FormTextField } from '../form/FormTextField';
import { inputPresets, zipMask } from '../form/inputPresets';
import { SelectField } from '../form/SelectField';
import { PinField } from '../map/PinField';
import type { BreweryFormValues } from './breweryFormValues';

export function LocationFields({ form }: { form: UseFormReturn<BreweryFormValues> }) {
  const { t } = useTranslation('admin');
  const radiusMeters = useCheckInRules()?.maxDistanceM;
  const zip = useWatch({ control: form.control, name: 'zip' });
  // A saved brewery already has a region and a time zone.
  const defaultOptions =
    form.formState.defaultValues?.region === 'default'
      ? [{ value: 'default', label: t('breweryForm.fromPin') }]
      : [];
  const optionsByField = {
    region: constraints.Region.enum.map(value => ({ value, label: value })),
    timeZone: constraints.TimeZone.enum.map(value => ({
      value,
      label: t(`breweryForm.timeZones.${value}`),
    })),
  };

  return (
    <>
      <FormTextField
        form={form}
        name="address"
        label={t('breweryForm.address')}
        constraints={constraints.BreweryAddress}
        autoCapitalize="words"
        nextField="city"
        isOptional
      />
      <FormTextField
        form={form}
        name="city"
        label={t('breweryForm.city')}
        constraints={constraints.BreweryCity}
        autoCapitalize="words"
        nextField="zip"
      />
      <FormTextField
        form={form}
        name="zip"
        label={t('breweryForm.zip')}
        constraints={constraints.BreweryZip}
        mask={zipMask}
        isOptional
        {...inputPresets.integer}
      />
      <Controller
        control={form.control}
        name="pin"
        rules={{ required: t('breweryForm.pinRequired') }}
        render={({ field, fieldState }) => (
          <PinField
            label={t('breweryForm.pin')}
            hint={t('breweryForm.pinHint')}
            error={fieldState.error?.message}
            value={field.value ?? undefined}
            onChange={field.onChange}
            radiusMeters={radiusMeters}
            initialCenter={findZip(zip)}
          />
        )}
      />
      {(['region', 'timeZone'] as const).map(name => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field }) => (
            <SelectField<string>
              label={t(`breweryForm.${name}`)}
              placeholder={t('breweryForm.fromPin')}
              options={[...defaultOptions, ...optionsByField[name]]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </>
  );
}
