import TagIcon from 'lucide-react-native/icons/tag';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { EmptyView } from '../../components/common/EmptyView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryList } from '../../components/common/QueryList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { DealListItem } from '../../components/deals/DealListItem';
import { useActiveDeals, type BreweryDeal } from '../../components/deals/useActiveDeals';
import { useFindBreweryAction } from '../../components/passport/useFindBreweryAction';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useListBreweriesQuery } from '../../lib/api/generated/endpoints';
import { measureMeters, type Position } from '../../utils/distance';

/** Without an origin, the deals keep the server's order: ending soonest first. */
function sortByDistance(deals: BreweryDeal[], origin: Position | undefined) {
  return deals
    .map(deal => ({
      id: deal.id,
      deal,
      distanceMeters: origin && measureMeters(origin, deal.brewery),
    }))
    .sort((first, second) => (first.distanceMeters ?? 0) - (second.distanceMeters ?? 0));
}

export function DealsScreen() {
  const { t } = useTranslation('deals');
  const findBreweryAction = useFindBreweryAction();
  const directoryQuery = useListBreweriesQuery();
  const { query, deals } = useActiveDeals();
  const { position, locality } = useSearchOrigin();
  const items = useMemo(() => sortByDistance(deals, position), [deals, position]);
  const orderText = locality
    ? t('order.nearLocality', { name: locality.name })
    : t(position ? 'order.nearDevice' : 'order.endingSoonest');

  return (
    <ScreenFrame title={t('title')} layout="fixed">
      <OfflineBanner message={t('offline')} />
      <QueryList
        // A new order starts the list again from the top.
        key={orderText}
        query={directoryQuery.data ? query : directoryQuery}
        items={items}
        header={
          items.length > 0 && (
            <AppText variant="caption" color="textMuted">
              {orderText}
            </AppText>
          )
        }
        renderItem={item => <DealListItem deal={item.deal} distanceMeters={item.distanceMeters} />}
        emptyView={
          <EmptyView
            icon={TagIcon}
            tone="points"
            title={t('empty.title')}
            message={t('empty.message')}
            action={findBreweryAction}
          />
        }
      />
    </ScreenFrame>
  );
}
