import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/common/Chip';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import {
  FlaggedOrderQueue,
  StatusOrderQueue,
  type OrderFilter,
} from '../../components/rewards/OrderQueue';
import type { RouteProps } from '../../navigation/appNavigation';

const filters: OrderFilter[] = [
  'pending',
  'pickupReady',
  'flagged',
  'shipped',
  'collected',
  'cancelled',
];

export function AdminOrdersScreen({ route }: RouteProps<'AdminOrders'>) {
  const { t } = useTranslation('rewards');
  const [selectedFilter, setSelectedFilter] = useState<OrderFilter>(
    route.params?.filter ?? 'pending',
  );
  return (
    <ScreenFrame title={t('queue.title')} layout="fixed">
      <ChipRow>
        {filters.map(filter => (
          <Chip
            key={filter}
            kind="radio"
            label={t(`queue.filters.${filter}`)}
            isSelected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipRow>
      {selectedFilter === 'flagged' ? (
        <FlaggedOrderQueue />
      ) : (
        <StatusOrderQueue key={selectedFilter} status={selectedFilter} />
      )}
    </ScreenFrame>
  );
}
