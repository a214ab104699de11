import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/common/EmptyView';
import { ErrorView } from '../../components/common/ErrorView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Skeleton } from '../../components/common/Skeleton';
import { OrderReceipt } from '../../components/rewards/OrderReceipt';
import { PickupOrderView } from '../../components/rewards/PickupOrderView';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { api, useListOrdersQuery } from '../../lib/api/generated/endpoints';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';

export function OrderDetailScreen({ route }: RouteProps<'OrderDetail'>) {
  const { t } = useTranslation('rewards');
  const navigation = useAppNavigation();
  const pollingIntervalMs = usePollingInterval();
  const orders = api.endpoints.listOrders.useQueryState().data?.items;
  const order = orders?.find(candidate => candidate.id === route.params.orderId);
  const { error, isFetching, refetch } = useListOrdersQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval: order?.status === 'pickupReady' ? pollingIntervalMs : 0,
    skipPollingIfUnfocused: true,
  });

  if (order?.status === 'pickupReady' && order.code && order.pickupBrewery) {
    return <PickupOrderView order={order} code={order.code} brewery={order.pickupBrewery} />;
  }

  function renderContent() {
    if (order) {
      return <OrderReceipt order={order} />;
    }
    if (error) {
      return <ErrorView error={error} onRetry={refetch} />;
    }
    if (isFetching) {
      return <Skeleton heroHeight={200} rowCount={2} />;
    }
    return (
      <EmptyView
        icon={PackageOpen}
        title={t('order.missingTitle')}
        message={t('order.missingMessage')}
        action={{ label: t('order.missingAction'), onPress: () => navigation.popTo('Rewards') }}
      />
    );
  }

  return (
    <ScreenFrame title={t('order.title')} onRefresh={refetch}>
      <OfflineBanner />
      {renderContent()}
    </ScreenFrame>
  );
}
