import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PrizeOrder } from '../../lib/api/generated/endpoints';
import { formatDate } from '../../utils/dateFormat';
import { formatOrderTitle } from '../../utils/orderText';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { PrizeTile } from './PrizeTile';

interface OrderSummaryProps {
  order: PrizeOrder;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function OrderSummary({ order, trailing, children }: OrderSummaryProps) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <PrizeTile prizeId={order.prizeId} title={order.prizeTitle} photoUrl={order.prizePhotoUrl} />
      <Column gap="xs" fill>
        <AppText variant="bodyStrong">{formatOrderTitle(order)}</AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(formatDate(order.createdAt), t('points', { count: order.costPoints }))}
        </AppText>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}
