import TagIcon from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDealBreweryIds } from '../../hooks/useBreweryIds';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import type { Brewery } from '../../lib/api/generated/endpoints';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Tag, tagHeight } from '../common/Tag';
import { OpenStatusText } from './OpenStatusText';
import { StampedMark } from './StampedMark';

interface BrewerySummaryProps {
  brewery: Brewery;
  /** Follows the city. */
  distanceText?: string;
}

/** The text and marks of a brewery's list row. Its parent lays them out horizontally. */
export function BrewerySummary({ brewery, distanceText }: BrewerySummaryProps) {
  const { t } = useTranslation('brewery');
  const isStamped = useStampsByBreweryId().has(brewery.id);
  const hasDeal = useDealBreweryIds().has(brewery.id);
  return (
    <>
      <Column fill gap="xxs">
        <AppText variant="bodyStrong">{brewery.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(brewery.city, distanceText)}
        </AppText>
        <Row gap="xs" wrap style={styles.statusRow}>
          <OpenStatusText brewery={brewery} />
          {hasDeal && <Tag label={t('deal')} icon={TagIcon} />}
        </Row>
      </Column>
      {isStamped && <StampedMark />}
    </>
  );
}

const styles = StyleSheet.create({
  // Rows with and without a tag are equally high, so new results need no second layout pass.
  statusRow: { minHeight: tagHeight },
});
