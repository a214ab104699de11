import Check from 'lucide-react-native/icons/check';
import StampIcon from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import type { Brewery } from '../../lib/api/generated/endpoints';
import { formatDate } from '../../utils/dateFormat';
import { formatDistance, measureMeters } from '../../utils/distance';
import { joinDetails } from '../../utils/text';
import { StampArtwork } from '../artwork/StampArtwork';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';

/** The name, address and distance, with the user's stamp or the points that it would earn. */
export function BreweryHeading({
  brewery,
  stampPoints,
}: {
  brewery: Brewery;
  stampPoints: number;
}) {
  const { t } = useTranslation('brewery');
  const { position, locality } = useSearchOrigin();
  const stamp = useStampsByBreweryId().get(brewery.id);
  const address = [brewery.address, brewery.city].filter(Boolean).join(', ');
  const distance = position && formatDistance(measureMeters(position, brewery));
  return (
    <Row gap="md" align="flex-start">
      <Column fill gap="xs">
        <AppText variant="heading" role="heading">
          {brewery.name}
        </AppText>
        <AppText variant="bodySmall" color="textMuted" selectable>
          {joinDetails(
            address,
            locality ? t('distanceFrom', { distance, name: locality.name }) : distance,
          )}
        </AppText>
        <Row>
          {stamp ? (
            <Tag
              icon={Check}
              label={t('stampedOn', { date: formatDate(stamp.stampedAt, 'full', stamp.timeZone) })}
            />
          ) : (
            <Tag
              icon={StampIcon}
              tone="primary"
              label={t('stampAvailable', { points: stampPoints })}
            />
          )}
        </Row>
      </Column>
      {stamp && (
        <StampArtwork breweryId={brewery.id} name={brewery.name} city={brewery.city} size={84} />
      )}
    </Row>
  );
}
