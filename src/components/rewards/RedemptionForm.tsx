import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRequireConnection } from '../../hooks/useRequireConnection';
import { useListOrdersQuery, type Prize, type Redemption } from '../../lib/api/generated/endpoints';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import { ScreenFrame } from '../common/ScreenFrame';
import { FieldFrame } from '../form/FieldFrame';
import { FormFooter } from '../form/FormFooter';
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
  // These two errors can be outside the viewport, so the footer repeats them.
  const { errors } = form.formState;
  const footerMessage =
    disabledReason ?? errors.prizeVariant?.message ?? errors.shippingAddress?.state?.message;

  return (
    <ScreenFrame
      title={t('redeem.title')}
      leading="close"
      footer={
        <>
          {footerMessage !== undefined && <Banner message={footerMessage} />}
          <FormFooter
            submission={submission}
            label={t('redeem.submit', { count: prize.costPoints })}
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
            <FieldFrame label={t('redeem.variant')} error={fieldState.error?.message}>
              <Row role="radiogroup" aria-label={t('redeem.variant')} wrap>
                {prize.variants.map(variant => (
                  <Chip
                    key={variant}
                    kind="radio"
                    label={variant}
                    isSelected={variant === field.value}
                    onPress={() => field.onChange(variant)}
                  />
                ))}
              </Row>
            </FieldFrame>
          )}
        />
      )}
      {isShipped && <ShippingFields form={form} />}
      {prize.pickupBrewery && <PickupLocation brewery={prize.pickupBrewery} />}
    </ScreenFrame>
  );
}
