import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { constraints } from '../../lib/api/generated/constraints';
import type { Trail } from '../../lib/api/generated/endpoints';
import type { EditableTrailList } from '../../store/trailEditsSlice';
import { FormTextField } from '../form/FormTextField';

export type TrailFormValues = Pick<Trail, 'name' | 'description'>;

interface TrailFieldsProps {
  form: UseFormReturn<TrailFormValues>;
  list: EditableTrailList;
}

/** Only a featured trail has a description field. */
export function TrailFields({ form, list }: TrailFieldsProps) {
  const { t } = useTranslation('trails');
  const hasDescription = list === 'admin';
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('form.name')}
        placeholder={t('form.nameExample')}
        constraints={constraints.TrailName}
        characterLimit={constraints.TrailName.maxLength}
        autoCapitalize="words"
        nextField={hasDescription ? 'description' : undefined}
      />
      {hasDescription && (
        <FormTextField
          form={form}
          name="description"
          label={t('form.description')}
          constraints={constraints.TrailDescription}
          isOptional
          multiline
        />
      )}
    </>
  );
}
