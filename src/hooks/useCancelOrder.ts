import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/common/ConfirmProvider';
import { useToast } from '../components/common/ToastProvider';
import { useCancelOrderMutation, type PrizeOrder } from '../lib/api/generated/endpoints';
import { cacheOwnOrder } from '../lib/api/orders';
import { useAppDispatch } from '../store/hooks';
import { useAsyncAction } from './useAsyncAction';
import { useCurrentUser } from './useCurrentUser';
import { useRequireConnection } from './useRequireConnection';

/** Returns an action that asks first and then cancels `order`, and whether it is running. */
export function useCancelOrder(order: PrizeOrder) {
  const { t } = useTranslation('rewards');
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const requireConnection = useRequireConnection();
  const [cancelOrder] = useCancelOrderMutation();

  return useAsyncAction(async () => {
    const confirmation = {
      title: t('order.cancelTitle'),
      message: t('order.cancelMessage', { title: order.prizeTitle, count: order.costPoints }),
      confirmLabel: t('order.cancelConfirm'),
      cancelLabel: t('order.keep'),
      isDestructive: true,
    };
    if (!requireConnection() || !(await askConfirmation(confirmation))) {
      return;
    }
    const cancelledOrder = await cancelOrder({ id: order.id }).unwrap();
    if (cancelledOrder.userId === user.id) {
      dispatch(cacheOwnOrder(cancelledOrder));
    }
    showToast({ message: t('order.refunded', { count: order.costPoints }) });
  });
}
