import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/useCopyText';
import type { AdminOrder, PrizeOrder } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { formatDate } from '../../utils/dateFormat';
import { formatShippingLabel } from '../../utils/orderText';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { Column, layoutStyles, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Surface } from '../common/Surface';
import { CancelOrderButton } from './CancelOrderButton';
import { OrderSummary } from './OrderSummary';

interface AdminOrderCardProps {
  adminOrder: AdminOrder;
  onShip(): void;
}

export function AdminOrderCard({
  adminOrder: { order, ownerName, flags },
  onShip,
}: AdminOrderCardProps) {
  const { t } = useTranslation('rewards');
  const navigation = useAppNavigation();
  const describeAction = (action: string) =>
    t('queue.actionForOrder', { action, title: order.prizeTitle, name: ownerName });
  return (
    <Surface testID={`orders-${order.id}-card`}>
      <OrderSummary order={order} />
      {flags.map(flag => (
        <Banner key={flag} icon={Flag} title={t('flags.title')} message={t(`flags.${flag}`)} />
      ))}
      <Column gap="none">
        <Divider />
        {ownerName === undefined ? (
          <ListRow title={t('queue.deletedAccount')} />
        ) : (
          <ListRow
            title={ownerName}
            leading={<Avatar name={ownerName} size={28} />}
            onPress={() => navigation.navigate('AdminPerson', { userId: order.userId })}
          />
        )}
        <Divider />
      </Column>
      <OrderDestination order={order} />
      {order.closedAt === undefined ? (
        <Row justify="space-between" wrap>
          <CancelOrderButton
            key={order.id}
            order={order}
            variant="text"
            size="small"
            accessibilityLabel={describeAction(t('order.cancel'))}
          />
          {order.status === 'pending' && (
            <Button
              label={t('queue.markShipped')}
              accessibilityLabel={describeAction(t('queue.markShipped'))}
              size="small"
              onPress={onShip}
            />
          )}
        </Row>
      ) : (
        <AppText variant="caption" color="textMuted">
          {joinDetails(
            t(`status.${order.status}`),
            formatDate(order.closedAt),
            order.trackingNumber,
          )}
        </AppText>
      )}
      {order.status === 'shipped' && ownerName !== undefined && (
        <Button
          label={t('queue.editTracking')}
          accessibilityLabel={describeAction(t('queue.editTracking'))}
          variant="outline"
          size="small"
          onPress={onShip}
        />
      )}
    </Surface>
  );
}

function OrderDestination({ order }: { order: PrizeOrder }) {
  const { t } = useTranslation('rewards');
  const copyText = useCopyText();
  const shippingLabel = formatShippingLabel(order);
  if (order.pickupBrewery) {
    return (
      <AppText variant="bodySmall">
        {t('prize.pickupAt', { name: order.pickupBrewery.name })}
      </AppText>
    );
  }
  if (shippingLabel === undefined) {
    return null;
  }
  return (
    <Row>
      <AppText variant="bodySmall" selectable style={layoutStyles.fill}>
        {shippingLabel}
      </AppText>
      <IconButton
        icon={Copy}
        label={t('queue.copyAddress')}
        color="primary"
        background="primaryTint"
        onPress={() => copyText(shippingLabel)}
      />
    </Row>
  );
}
