import { PrizeForm } from '../../components/rewards/PrizeForm';
import { useListAdminPrizesQuery } from '../../lib/api/generated/endpoints';
import type { RouteProps } from '../../navigation/appNavigation';

/** `prizeId` comes only from the prize list, so that prize is in the cache. */
export function AdminPrizeFormScreen({ route }: RouteProps<'AdminPrizeForm'>) {
  const prizes = useListAdminPrizesQuery().data?.items;
  return <PrizeForm prize={prizes?.find(prize => prize.id === route.params?.prizeId)} />;
}
