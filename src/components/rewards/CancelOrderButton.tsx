import { useTranslation } from 'react-i18next';
import { useCancelOrder } from '../../hooks/useCancelOrder';
import type { PrizeOrder } from '../../lib/api/generated/endpoints';
import { Button, type ButtonProps } from '../common/Button';

interface CancelOrderButtonProps extends Omit<ButtonProps, 'label' | 'onPress'> {
  order: PrizeOrder;
}

export function CancelOrderButton({ order, ...buttonProps }: CancelOrderButtonProps) {
  const { t } = useTranslation('rewards');
  const [cancelOrder, isCancelling] = useCancelOrder(order);
  return (
    <Button
      label={t('order.cancel')}
      isBusy={isCancelling}
      onPress={cancelOrder}
      {...buttonProps}
    />
  );
}
