import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { useTranslation } from 'react-i18next';
import type { Brewery } from '../../lib/api/generated/endpoints';
import { defineStyles } from '../../styles/theme';
import type { CorridorStop } from '../../utils/corridor';
import { formatMiles, metersPerMile } from '../../utils/distance';
import { joinDetails } from '../../utils/text';
import { BrewerySummary } from '../brewery/BrewerySummary';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/Layout';
import { Surface } from '../common/Surface';

interface TripStopRowProps {
  stop: CorridorStop<Brewery>;
  isSelected: boolean;
  onToggle(): void;
}

export function TripStopRow({ stop, isSelected, onToggle }: TripStopRowProps) {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  return (
    <Surface
      role="checkbox"
      aria-checked={isSelected}
      padding="md"
      onPress={onToggle}
      style={[layoutStyles.row, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? SquareCheck : Square}
        size={24}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
      <BrewerySummary
        brewery={stop.item}
        distanceText={joinDetails(
          t('trip.progress', { mile: Math.round(stop.progressMeters / metersPerMile) }),
          t('trip.offset', { distance: formatMiles(stop.offsetMeters) }),
        )}
      />
    </Surface>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
