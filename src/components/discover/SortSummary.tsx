import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SearchOrigin } from '../../hooks/useSearchOrigin';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { useNearMeAction } from './useNearMeAction';

function getSortKind({ locality, position, locationStatus }: SearchOrigin) {
  if (position) {
    return locality ? 'locality' : 'device';
  }
  return locationStatus === 'locating' ? 'locating' : 'name';
}

export function SortSummary({ origin, matchCount }: { origin: SearchOrigin; matchCount: number }) {
  const { t } = useTranslation('discover');
  const selectNearMe = useNearMeAction(origin);
  return (
    <Row gap="none" wrap>
      <AppText variant="caption" color="textMuted" style={styles.summary}>
        {joinDetails(
          t('breweryCount', { count: matchCount }),
          t(`sort.${getSortKind(origin)}`, { name: origin.locality?.name }),
        )}
      </AppText>
      {origin.locality && (
        <Button
          label={t('nearMe')}
          icon={LocateFixed}
          variant="text"
          size="small"
          onPress={selectNearMe}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexBasis: '55%' } });
