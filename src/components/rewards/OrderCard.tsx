import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import type { PrizeOrder } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';
import { orderStatusStyles } from './orderStatusStyles';
import { OrderSummary } from './OrderSummary';

export function OrderCard({ order }: { order: PrizeOrder }) {
  const { t } = useTranslation('rewards');
  const navigation = useAppNavigation();
  return (
    <Surface padding="md" onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <OrderSummary
        order={order}
        trailing={<Icon icon={ChevronRight} size={18} color="textMuted" />}
      >
        <Row>
          <Tag label={t(`status.${order.status}`)} {...orderStatusStyles[order.status]} />
        </Row>
      </OrderSummary>
    </Surface>
  );
}
