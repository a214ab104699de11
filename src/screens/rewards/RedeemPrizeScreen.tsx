import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/common/EmptyView';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { RedemptionForm } from '../../components/rewards/RedemptionForm';
import { useRedemption } from '../../hooks/useRedemption';
import { useListPrizesQuery } from '../../lib/api/generated/endpoints';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';

export function RedeemPrizeScreen({ route }: RouteProps<'RedeemPrize'>) {
  const { prizeId } = route.params;
  const { t } = useTranslation('rewards');
  const navigation = useAppNavigation();
  const { redeemPrize, isPlaced } = useRedemption(prizeId);
  const query = useListPrizesQuery();
  const prize = query.data?.items.find(candidate => candidate.id === prizeId);

  if (prize) {
    return <RedemptionForm prize={prize} isPlaced={isPlaced} onRedeem={redeemPrize} />;
  }
  return (
    <ScreenFrame title={t('redeem.title')} leading="close">
      <QueryBoundary query={query}>
        {() => (
          <EmptyView
            icon={Gift}
            title={t('redeem.unavailableTitle')}
            message={t('redeem.unavailableMessage')}
            action={{ label: t('redeem.seePrizes'), onPress: navigation.goBack }}
          />
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}
