import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/useCopyText';
import type { PrizeOrder } from '../../lib/api/generated/endpoints';
import { formatDate } from '../../utils/dateFormat';
import { formatOrderTitle, formatShippingLabel } from '../../utils/orderText';
import { joinDetails } from '../../utils/text';
import { Button } from '../common/Button';
import { DetailRow } from '../common/DetailRow';
import { EmptyView } from '../common/EmptyView';
import { ListGroup } from '../common/ListGroup';
import { CancelOrderButton } from './CancelOrderButton';
import { orderStatusStyles } from './orderStatusStyles';

export function OrderReceipt({ order }: { order: PrizeOrder }) {
  const { t } = useTranslation(['rewards', 'common']);
  const copyText = useCopyText();
  const { status, closedAt, trackingNumber } = order;
  const shippingLabel = formatShippingLabel(order);
  return (
    <>
      <EmptyView
        {...orderStatusStyles[status]}
        title={t(`status.${status}`)}
        message={t(`statusMessage.${status}`)}
      />
      <ListGroup>
        <DetailRow label={t('order.prize')} value={formatOrderTitle(order)} />
        <DetailRow
          label={t('order.cost')}
          value={t('common:points', { count: order.costPoints })}
        />
        <DetailRow label={t('order.ordered')} value={formatDate(order.createdAt)} />
        {closedAt !== undefined && (
          <DetailRow
            label={t(`status.${status}`)}
            value={joinDetails(
              formatDate(closedAt),
              status === 'collected' && order.pickupBrewery?.name,
            )}
          />
        )}
        {shippingLabel !== undefined && (
          <DetailRow label={t('address.heading')} value={shippingLabel} />
        )}
        {trackingNumber !== undefined && (
          <DetailRow label={t('order.trackingNumber')} value={trackingNumber} />
        )}
      </ListGroup>
      {trackingNumber !== undefined && (
        <Button
          label={t('order.copyTrackingNumber')}
          variant="outline"
          icon={Copy}
          onPress={() => copyText(trackingNumber)}
        />
      )}
      {status === 'pending' && <CancelOrderButton order={order} variant="danger" />}
    </>
  );
}
