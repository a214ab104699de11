import { PrizeForm } from '../../components/rewards/PrizeForm';
import { useListAdminPrizesQuery } from '../../lib/api/generated/endpoints';
import type { RouteProps } from '../../navigation/appNavigation';

/** Opens only from the prize list, which has loaded the prize. */
export function AdminPrizeFormScreen({ route }: RouteProps<'AdminPrizeForm'>) {
  const prizes = useListAdminPrizesQuery().data?.items;
  return <PrizeForm prize={prizes?.find(prize => prize.id === route.params?.prizeId)} />;
}
