import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { constraints } from '../../lib/api/generated/constraints';
import { BadgeArtwork } from '../artwork/BadgeArtwork';
import { Column } from '../common/Layout';
import { Surface } from '../common/Surface';
import { FormTextField } from '../form/FormTextField';
import { inputPresets } from '../form/inputPresets';
import { PhotoUploadField } from '../form/PhotoUploadField';

export interface BadgeFormValues {
  name: string;
  threshold: string;
  description: string;
  iconUrl: string;
}

interface BadgeFieldsProps {
  form: UseFormReturn<BadgeFormValues>;
  onUploadingChange(isUploading: boolean): void;
}

/** The badge's fields, under a preview that follows them. */
export function BadgeFields({ form, onUploadingChange }: BadgeFieldsProps) {
  const { t } = useTranslation('admin');
  const [name, threshold, iconUrl] = useWatch({
    control: form.control,
    name: ['name', 'threshold', 'iconUrl'],
  });
  const preview = {
    name,
    threshold: Number(threshold) || constraints.BadgeThreshold.minimum,
    iconUrl: iconUrl || undefined,
  };
  return (
    <>
      <Surface>
        <Column align="center">
          <BadgeArtwork badge={preview} size={112} />
        </Column>
      </Surface>
      <FormTextField
        form={form}
        name="name"
        label={t('badgeForm.name')}
        constraints={constraints.BadgeName}
        autoCapitalize="words"
        nextField="threshold"
      />
      <FormTextField
        form={form}
        name="threshold"
        label={t('badgeForm.threshold')}
        hint={t('badgeForm.thresholdHint')}
        constraints={constraints.BadgeThreshold}
        nextField="description"
        {...inputPresets.integer}
      />
      <FormTextField
        form={form}
        name="description"
        label={t('badgeForm.description')}
        constraints={constraints.BadgeDescription}
        isOptional
        multiline
      />
      <PhotoUploadField
        form={form}
        name="iconUrl"
        label={t('badgeForm.icon')}
        onUploadingChange={onUploadingChange}
      />
    </>
  );
}
