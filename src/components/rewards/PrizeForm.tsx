import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { toApiError } from '../../lib/api/apiError';
import {
  useCreatePrizeMutation,
  useUpdatePrizeMutation,
  type NewPrize,
  type Prize,
} from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { useServices } from '../../services/ServicesContext';
import { ArchiveToggleButton } from '../admin/ArchiveToggleButton';
import { Banner } from '../common/Banner';
import { ScreenFrame } from '../common/ScreenFrame';
import { useToast } from '../common/ToastProvider';
import { FormFooter } from '../form/FormFooter';
import { PrizeFields } from './PrizeFields';
import { buildPrizeFormValues, toPrizeBody, type PrizeFormValues } from './prizeFormValues';

/** Edits `prize`, or creates one when it is omitted. */
export function PrizeForm({ prize }: { prize?: Prize }) {
  const { t } = useTranslation('rewards');
  const { createUuid } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [createPrize] = useCreatePrizeMutation();
  const [updatePrize] = useUpdatePrizeMutation();
  const [newPrizeId] = useState(() => createUuid());
  // The stock that the admin has seen. It must not follow `prize`, which updates live.
  const [expectedStock, setExpectedStock] = useState(prize?.stock);
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({ defaultValues: buildPrizeFormValues(prize) });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function saveChanges(prizeId: string, body: NewPrize) {
    try {
      await updatePrize({ id: prizeId, body: { ...body, expectedStock } }).unwrap();
    } catch (error) {
      setExpectedStock(toApiError(error).currentStock ?? expectedStock);
      throw error;
    }
  }

  async function savePrize(values: PrizeFormValues) {
    if (prize) {
      await saveChanges(prize.id, toPrizeBody(values));
    } else {
      await createPrize({ body: { ...toPrizeBody(values), id: newPrizeId } }).unwrap();
    }
    showToast({ message: t('prizeForm.saved') });
    allowLeaving();
    navigation.goBack();
  }

  const submission = useFormSubmit(form, savePrize, { stock_changed: 'stock' });

  return (
    <ScreenFrame
      title={t(prize ? 'prizeForm.editTitle' : 'catalog.create')}
      leading="close"
      footer={
        <FormFooter
          submission={submission}
          label={t(prize ? 'prizeForm.save' : 'prizeForm.create')}
          isDisabled={isUploading}
        />
      }
    >
      {prize?.active === false && <Banner icon={Archive} message={t('prizeForm.archivedNotice')} />}
      <PrizeFields form={form} onUploadingChange={setIsUploading} />
      {prize && (
        <ArchiveToggleButton
          entityName={prize.title}
          isArchived={!prize.active}
          archiveMessage={t('prizeForm.archiveMessage')}
          onChange={archived => updatePrize({ id: prize.id, body: { active: !archived } }).unwrap()}
        />
      )}
    </ScreenFrame>
  );
}
