import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { constraints } from '../../lib/api/generated/constraints';
import type { Region, TimeZone } from '../../lib/api/generated/endpoints';
import { SelectField } from '../form/SelectField';

/** The server derives an empty value from the pin. */
export interface RegionValues {
  region: Region | '';
  timeZone: TimeZone | '';
}

interface RegionFieldsProps {
  /** The fields that offer "Set from the pin". */
  derivableFields: (keyof RegionValues)[];
}

/** The region and time zone selects of the enclosing `FormProvider`. */
export function RegionFields({ derivableFields }: RegionFieldsProps) {
  const { t } = useTranslation('admin', { keyPrefix: 'regionFields' });
  const region = useController<RegionValues, 'region'>({ name: 'region' }).field;
  const timeZone = useController<RegionValues, 'timeZone'>({ name: 'timeZone' }).field;

  function listDerivedOptions(name: keyof RegionValues) {
    return derivableFields.includes(name) ? [{ value: '', label: t('fromPin') }] : [];
  }

  return (
    <>
      <SelectField
        label={t('region')}
        options={[
          ...listDerivedOptions('region'),
          ...constraints.Region.enum.map(value => ({ value, label: value })),
        ]}
        value={region.value}
        onChange={region.onChange}
      />
      <SelectField
        label={t('timeZone')}
        options={[
          ...listDerivedOptions('timeZone'),
          ...constraints.TimeZone.enum.map(value => ({ value, label: t(`timeZones.${value}`) })),
        ]}
        value={timeZone.value}
        onChange={timeZone.onChange}
      />
    </>
  );
}
