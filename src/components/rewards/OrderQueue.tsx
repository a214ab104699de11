import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  api,
  useListFlaggedOrdersQuery,
  type AdminOrderList,
  type OrderStatus,
  type PrizeOrder,
} from '../../lib/api/generated/endpoints';
import { EmptyView } from '../common/EmptyView';
import { OfflineBanner } from '../common/OfflineBanner';
import type { QueryState } from '../common/QueryBoundary';
import { QueryList } from '../common/QueryList';
import { AdminOrderCard } from './AdminOrderCard';
import { ShipOrderSheet } from './ShipOrderSheet';

export function StatusOrderQueue({ status }: { status: OrderStatus }) {
  const query = usePagedQuery(api.endpoints.listAdminOrders, { status });
  return <OrderQueue filter={status} query={query} />;
}

export function FlaggedOrderQueue() {
  const query = useListFlaggedOrdersQuery();
  return <OrderQueue filter="flagged" query={query} />;
}

export type OrderFilter = OrderStatus | 'flagged';

function OrderQueue({ filter, query }: { filter: OrderFilter; query: QueryState<AdminOrderList> }) {
  const { t } = useTranslation('rewards');
  const [orderToShip, setOrderToShip] = useState<PrizeOrder>();
  return (
    <>
      {query.data && <OfflineBanner />}
      <QueryList
        query={query}
        items={query.data?.items.map(item => ({ ...item, id: item.order.id }))}
        renderItem={item => (
          <AdminOrderCard adminOrder={item} onShip={() => setOrderToShip(item.order)} />
        )}
        emptyView={
          <EmptyView
            icon={PackageOpen}
            title={t('queue.emptyTitle')}
            message={t(`queue.emptyMessages.${filter}`)}
          />
        }
      />
      {orderToShip && (
        <ShipOrderSheet order={orderToShip} onClose={() => setOrderToShip(undefined)} />
      )}
    </>
  );
}
