import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/appNavigation';
import { spacing } from '../../styles/metrics';
import { formatDistance } from '../../utils/distance';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Surface } from '../common/Surface';
import { DealCoupon } from './DealCoupon';
import type { BreweryDeal } from './useActiveDeals';

interface DealListItemProps {
  deal: BreweryDeal;
  distanceMeters: number | undefined;
}

export function DealListItem({ deal, distanceMeters }: DealListItemProps) {
  const navigation = useAppNavigation();
  const { brewery } = deal;
  return (
    <Surface padding="md" gap="none" style={styles.item}>
      <ListRow
        title={brewery.name}
        description={joinDetails(
          brewery.city,
          distanceMeters !== undefined && formatDistance(distanceMeters),
        )}
        leading={<IconTile id={brewery.id} photoUrl={brewery.photoUrl} size={44} />}
        onPress={() => navigation.navigate('BreweryDetail', { breweryId: brewery.id })}
      />
      <DealCoupon key={deal.id} deal={deal} />
    </Surface>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: spacing.none } });
