import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import { toApiError } from '../../lib/api/apiError';
import {
  useCreatePrizeMutation,
  useUpdatePrizeMutation,
  type NewPrize,
  type Prize,
} from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';
import { CatalogFormFrame } from '../admin/CatalogFormFrame';
import { PrizeFields } from './PrizeFields';
import { buildPrizeFormValues, toPrizeBody, type PrizeFormValues } from './prizeFormValues';

/** Edits `prize`, or creates one when it is omitted. */
export function PrizeForm({ prize }: { prize?: Prize }) {
  const { t } = useTranslation('rewards');
  const [createPrize] = useCreatePrizeMutation();
  const [updatePrize] = useUpdatePrizeMutation();
  const [newPrizeId] = useState(useServices().createUuid);
  // The stock that the admin has seen. It must not follow `prize`, which updates live.
  const [expectedStock, setExpectedStock] = useState(prize?.stock);
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({ defaultValues: buildPrizeFormValues(prize) });

  async function saveChanges(prizeId: string, body: NewPrize) {
    try {
      await updatePrize({ id: prizeId, body: { ...body, expectedStock } }).unwrap();
    } catch (error) {
      setExpectedStock(toApiError(error).currentStock ?? expectedStock);
      throw error;
    }
  }

  function savePrize(values: PrizeFormValues) {
    const body = toPrizeBody(values);
    return prize
      ? saveChanges(prize.id, body)
      : createPrize({ body: { ...body, id: newPrizeId } }).unwrap();
  }

  const submission = useSaveAndClose(form, t('prizeForm.saved'), savePrize, {
    stock_changed: 'stock',
  });

  return (
    <CatalogFormFrame
      title={t(prize ? 'prizeForm.editTitle' : 'catalog.create')}
      saveLabel={t('prizeForm.save')}
      submission={submission}
      isUploading={isUploading}
      archiving={
        prize && {
          entityName: prize.title,
          isArchived: !prize.active,
          archiveMessage: t('prizeForm.archiveMessage'),
          onChange: archived => updatePrize({ id: prize.id, body: { active: !archived } }).unwrap(),
        }
      }
    >
      <PrizeFields form={form} onUploadingChange={setIsUploading} />
    </CatalogFormFrame>
  );
}
