import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRequireConnection } from '../../hooks/useRequireConnection';
import { useListOrdersQuery, type Prize, type Redemption } from '../../lib/api/generated/endpoints';
import { Banner } from '../common/Banner';
import { ScreenFrame } from '../common/ScreenFrame';
import { FormFooter } from '../form/FormFooter';
import { RadioChipsField } from '../form/RadioChipsField';
import { PickupLocation } from './PickupLocation';
import { PrizeOverview } from './PrizeOverview';
import { findDisabledReason } from './prizeText';
import { buildRedemptionFormValues, type RedemptionFormValues } from './redemptionFormValues';
import { ShippingFields } from './ShippingFields';

interface RedemptionFormProps {
  prize: Prize;
  /** Once the order exists, leaving discards nothing. */
  isPlaced: boolean;
  onRedeem(details: Omit<Redemption, 'id'>): Promise<void>;
}

export function RedemptionForm({ prize, isPlaced, onRedeem }: RedemptionFormProps) {
  const { t } = useTranslation('rewards');
  const { pointsBalance } = useCurrentUser();
  const requireConnection = useRequireConnection();
  const orders = useListOrdersQuery().data?.items;
  const form = useForm({ defaultValues: buildRedemptionFormValues(orders) });
  const isShipped = prize.fulfilment === 'ship';
  useDiscardGuard(form.formState.isDirty && isShipped && !isPlaced);

  async function submitRedemption({ prizeVariant, ...recipient }: RedemptionFormValues) {
    if (requireConnection()) {
      await onRedeem({
        ...(isShipped && recipient),
        prizeVariant: prizeVariant || undefined,
        expectedCostPoints: prize.costPoints,
      });
    }
  }

  const submission = useFormSubmit(form, submitRedemption);
  const disabledReason = findDisabledReason(prize, pointsBalance);
  const { errors } = form.formState;

  return (
    <ScreenFrame
      title={t('redeem.title')}
      leading="close"
      footer={
        <>
          {disabledReason !== undefined && <Banner message={disabledReason} />}
          <FormFooter
            submission={submission}
            label={t('redeem.submit', { count: prize.costPoints })}
            fieldError={errors.prizeVariant?.message ?? errors.shippingAddress?.state?.message}
            isDisabled={disabledReason !== undefined}
          />
        </>
      }
    >
      <PrizeOverview prize={prize} pointsBalance={pointsBalance} />
      {prize.variants.length > 0 && (
        <Controller
          control={form.control}
          name="prizeVariant"
          rules={{ required: t('redeem.variantRequired') }}
          render={({ field, fieldState }) => (
            <RadioChipsField
              label={t('redeem.variant')}
              error={fieldState.error?.message}
              options={prize.variants.map(value => ({ value, label: value }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {isShipped && <ShippingFields form={form} />}
      {prize.pickupBrewery && <PickupLocation brewery={prize.pickupBrewery} />}
    </ScreenFrame>
  );
}
