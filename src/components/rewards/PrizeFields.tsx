import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { constraints } from '../../lib/api/generated/constraints';
import { findFieldError } from '../../utils/formRules';
import { Column, Row } from '../common/Layout';
import { SegmentedControl } from '../common/SegmentedControl';
import { BreweryField } from '../form/BreweryField';
import { FieldFrame } from '../form/FieldFrame';
import { FormTextField } from '../form/FormTextField';
import { inputPresets } from '../form/inputPresets';
import { PhotoUploadField } from '../form/PhotoUploadField';
import { parseVariants, type PrizeFormValues } from './prizeFormValues';

interface PrizeFieldsProps {
  form: UseFormReturn<PrizeFormValues>;
  onUploadingChange(isUploading: boolean): void;
}

function findVariantError(text: string) {
  return parseVariants(text)
    .map(variant => findFieldError(variant, constraints.PrizeVariant))
    .find(Boolean);
}

export function PrizeFields({ form, onUploadingChange }: PrizeFieldsProps) {
  const { t } = useTranslation(['rewards', 'common']);
  const fulfilment = useController({ control: form.control, name: 'fulfilment' }).field;
  const isLargeText = useIsLargeText();
  const NumberFields = isLargeText ? Column : Row;
  return (
    <>
      <FormTextField
        form={form}
        name="title"
        label={t('prizeForm.title')}
        constraints={constraints.PrizeTitle}
        nextField="costPoints"
      />
      <NumberFields gap="md" align="stretch">
        <Column fill={!isLargeText}>
          <FormTextField
            form={form}
            name="costPoints"
            label={t('prizeForm.cost')}
            constraints={constraints.PrizeCost}
            nextField="stock"
            {...inputPresets.integer}
          />
        </Column>
        <Column fill={!isLargeText}>
          <FormTextField
            form={form}
            name="stock"
            label={t('prizeForm.stock')}
            constraints={constraints.PrizeStock}
            {...inputPresets.integer}
          />
        </Column>
      </NumberFields>
      <FieldFrame label={t('prizeForm.fulfilment')}>
        <SegmentedControl
          options={[
            { value: 'ship', label: t('prizeForm.ship') },
            { value: 'pickup', label: t('prizeForm.pickup') },
          ]}
          value={fulfilment.value}
          onChange={fulfilment.onChange}
        />
      </FieldFrame>
      {fulfilment.value === 'pickup' && (
        <BreweryField form={form} name="pickupBreweryId" label={t('prizeForm.brewery')} />
      )}
      <FormTextField
        form={form}
        name="variants"
        label={t('prizeForm.variants')}
        hint={t('prizeForm.variantsHint')}
        isOptional
        findError={findVariantError}
        autoCorrect={false}
        nextField="description"
      />
      <FormTextField
        form={form}
        name="description"
        label={t('prizeForm.description')}
        isOptional
        multiline
        constraints={constraints.PrizeDescription}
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
