import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/common/EmptyView';
import { ErrorView } from '../../components/common/ErrorView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Skeleton } from '../../components/common/Skeleton';
import { OrderReceipt } from '../../components/rewards/OrderReceipt';
import { PickupOrderView } from '../../components/rewards/PickupOrderView';
import { useListOrdersQuery } from '../../lib/api/generated/endpoints';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';
import { selectIsSocketReady } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';

const pollingIntervalMs = 5000;

export function OrderDetailScreen({ route }: RouteProps<'OrderDetail'>) {
  const { t } = useTranslation('rewards');
  const navigation = useAppNavigation();
  const isSocketReady = useAppSelector(selectIsSocketReady);
  const { data, error, isFetching, refetch } = useListOrdersQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval: isSocketReady ? 0 : pollingIntervalMs,
    skipPollingIfUnfocused: true,
  });
  const order = data?.items.find(candidate => candidate.id === route.params.orderId);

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
