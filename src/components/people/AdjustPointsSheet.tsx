import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCloseIfOpen } from '../../hooks/useCloseIfOpen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useGuardedClose } from '../../hooks/useGuardedClose';
import { constraints } from '../../lib/api/generated/constraints';
import { useAdjustPointsMutation, type User } from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { useToast } from '../common/ToastProvider';
import { FormFooter } from '../form/FormFooter';
import { FormTextField } from '../form/FormTextField';
import { inputPresets } from '../form/inputPresets';

const directions = ['add', 'subtract'] as const;
const amountConstraints = { ...constraints.PointsAdjustment.delta, minimum: 1 };

export function AdjustPointsSheet({ user, onClose }: { user: User; onClose(): void }) {
  const { t } = useTranslation('admin');
  const showToast = useToast();
  // The ID is fixed while the sheet is open, so a retry after a lost response is idempotent.
  const [adjustmentId] = useState(useServices().createUuid);
  const [direction, setDirection] = useState<(typeof directions)[number]>('add');
  const [adjustPoints] = useAdjustPointsMutation();
  const form = useForm({ defaultValues: { delta: '', note: '' } });
  const closeIfOpen = useCloseIfOpen(onClose);
  const requestClose = useGuardedClose(form.formState.isDirty, onClose);

  const submission = useFormSubmit(form, async values => {
    const delta = direction === 'add' ? Number(values.delta) : -Number(values.delta);
    const body = { id: adjustmentId, delta, note: values.note };
    const { pointsBalance } = await adjustPoints({ id: user.id, body }).unwrap();
    showToast({ message: t('adjustment.saved', { balance: pointsBalance }) });
    closeIfOpen();
  });

  return (
    <Sheet
      title={t('adjustment.title')}
      onClose={requestClose}
      footer={<FormFooter submission={submission} label={t('adjustment.save')} />}
    >
      <SegmentedControl
        options={directions.map(value => ({ value, label: t(`adjustment.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
      <FormTextField
        form={form}
        name="delta"
        label={t('adjustment.amount')}
        hint={t('adjustment.amountHint', { balance: user.pointsBalance })}
        constraints={amountConstraints}
        nextField="note"
        {...inputPresets.integer}
      />
      <FormTextField
        form={form}
        name="note"
        label={t('adjustment.note')}
        hint={t('adjustment.noteHint')}
        constraints={constraints.PointsAdjustment.note}
        onSubmitEditing={submission.submit}
      />
    </Sheet>
  );
}
