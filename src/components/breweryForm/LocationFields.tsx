import { Controller, FormProvider, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCheckInRules } from '../../hooks/useCheckInRules';
import { constraints } from '../../lib/api/generated/constraints';
import { findZip } from '../../utils/localities';
import { RegionFields } from '../admin/RegionFields';
import { FormTextField } from '../form/FormTextField';
import { inputPresets, zipMask } from '../form/inputPresets';
import { PinField } from '../map/PinField';
import type { BreweryFormValues } from './breweryFormValues';

export function LocationFields({ form }: { form: UseFormReturn<BreweryFormValues> }) {
  const { t } = useTranslation('admin');
  const radiusMeters = useCheckInRules()?.maxDistanceM;
  const zip = useWatch({ control: form.control, name: 'zip' });
  // A saved brewery already has a region and a time zone.
  const isNewBrewery = form.formState.defaultValues?.region === '';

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
      <FormProvider {...form}>
        <RegionFields derivableFields={isNewBrewery ? ['region', 'timeZone'] : []} />
      </FormProvider>
    </>
  );
}
