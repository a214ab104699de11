import Gift from 'lucide-react-native/icons/gift';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/common/EmptyView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryList } from '../../components/common/QueryList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useFindBreweryAction } from '../../components/passport/useFindBreweryAction';
import { BalanceCard } from '../../components/rewards/BalanceCard';
import { OrderCard } from '../../components/rewards/OrderCard';
import { PrizeCard } from '../../components/rewards/PrizeCard';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import {
  useGetMeQuery,
  useListOrdersQuery,
  useListPrizesQuery,
} from '../../lib/api/generated/endpoints';

export function RewardsScreen() {
  const { t } = useTranslation('rewards');
  const findBreweryAction = useFindBreweryAction();
  const [tab, setTab] = useState<'prizes' | 'orders'>('prizes');
  const { pointsBalance } = useCurrentUser();
  const userQuery = useGetMeQuery();
  const prizesQuery = useListPrizesQuery();
  const ordersQuery = useListOrdersQuery();
  const refetchAll = () =>
    Promise.all([userQuery.refetch(), prizesQuery.refetch(), ordersQuery.refetch()]);

  const header = (
    <>
      <OfflineBanner message={t('offline')} />
      <BalanceCard pointsBalance={pointsBalance} />
      <SegmentedControl
        options={[
          { value: 'prizes', label: t('tabs.prizes') },
          { value: 'orders', label: t('tabs.orders') },
        ]}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <ScreenFrame title={t('title')} layout="fixed">
      {tab === 'prizes' ? (
        <QueryList
          header={header}
          query={{ ...prizesQuery, refetch: refetchAll }}
          items={prizesQuery.data?.items}
          renderItem={prize => <PrizeCard prize={prize} pointsBalance={pointsBalance} />}
          emptyView={
            <EmptyView
              icon={Gift}
              tone="points"
              title={t('prize.emptyTitle')}
              message={t('prize.emptyMessage')}
              action={findBreweryAction}
            />
          }
        />
      ) : (
        <QueryList
          header={header}
          query={{ ...ordersQuery, refetch: refetchAll }}
          items={ordersQuery.data?.items}
          renderItem={order => <OrderCard order={order} />}
          emptyView={
            <EmptyView
              icon={PackageOpen}
              title={t('order.emptyTitle')}
              message={t('order.emptyMessage')}
              action={{ label: t('redeem.seePrizes'), onPress: () => setTab('prizes') }}
            />
          }
        />
      )}
    </ScreenFrame>
  );
}
