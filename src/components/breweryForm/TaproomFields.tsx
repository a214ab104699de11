import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { constraints } from '../../lib/api/generated/constraints';
import { FormTextField } from '../form/FormTextField';
import { PhotoUploadField } from '../form/PhotoUploadField';
import type { BreweryFormValues } from './breweryFormValues';
import { HoursField } from './HoursField';

interface TaproomFieldsProps {
  form: UseFormReturn<BreweryFormValues>;
  onUploadingChange(isUploading: boolean): void;
}

/** The fields that a brewery's own staff may edit. */
export function TaproomFields({ form, onUploadingChange }: TaproomFieldsProps) {
  const { t } = useTranslation(['admin', 'common']);
  return (
    <>
      <Controller
        control={form.control}
        name="hours"
        render={({ field }) => <HoursField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        form={form}
        name="description"
        label={t('breweryForm.description')}
        constraints={constraints.BreweryDescription}
        isOptional
        multiline
      />
      <PhotoUploadField
        form={form}
        name="photoUrl"
        label={t('common:photo.label')}
        onUploadingChange={onUploadingChange}
      />
    </>
  );
}
