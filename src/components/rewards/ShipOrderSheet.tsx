import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCloseIfOpen } from '../../hooks/useCloseIfOpen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useGuardedClose } from '../../hooks/useGuardedClose';
import { constraints } from '../../lib/api/generated/constraints';
import {
  useShipOrderMutation,
  type PrizeOrder,
  type Shipment,
} from '../../lib/api/generated/endpoints';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { useToast } from '../common/ToastProvider';
import { FormFooter } from '../form/FormFooter';
import { FormTextField } from '../form/FormTextField';
import { inputPresets } from '../form/inputPresets';
import { OrderSummary } from './OrderSummary';

/** Marks a pending order shipped, or corrects a shipped order's tracking number. */
export function ShipOrderSheet({ order, onClose }: { order: PrizeOrder; onClose(): void }) {
  const { t } = useTranslation(['rewards', 'common']);
  const showToast = useToast();
  const [shipOrder] = useShipOrderMutation();
  const form = useForm<Shipment>({ defaultValues: { trackingNumber: order.trackingNumber ?? '' } });
  const requestClose = useGuardedClose(form.formState.isDirty, onClose);
  const closeIfOpen = useCloseIfOpen(onClose);
  const isPending = order.status === 'pending';

  const submission = useFormSubmit(form, async shipment => {
    await shipOrder({ id: order.id, body: shipment }).unwrap();
    showToast({ message: t(isPending ? 'queue.shipped' : 'queue.trackingSaved') });
    closeIfOpen();
  });

  return (
    <Sheet
      title={t(isPending ? 'queue.shipTitle' : 'queue.editTracking')}
      onClose={requestClose}
      footer={
        <FormFooter
          submission={submission}
          label={isPending ? t('queue.shipConfirm') : t('common:actions.save')}
        />
      }
    >
      <OrderSummary order={order}>
        <AppText variant="caption">{order.shippingName}</AppText>
      </OrderSummary>
      <FormTextField
        form={form}
        name="trackingNumber"
        label={t('order.trackingNumber')}
        hint={t('queue.trackingHint')}
        isOptional
        constraints={constraints.Shipment.trackingNumber}
        onSubmitEditing={submission.submit}
        {...inputPresets.code}
      />
    </Sheet>
  );
}
