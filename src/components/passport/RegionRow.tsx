import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layoutStyles, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';
import type { RegionProgress } from './passportProgress';

export function RegionRow({ progress, onPress }: { progress: RegionProgress; onPress(): void }) {
  const { t } = useTranslation('passport');
  const { region, stampCount, breweryCount } = progress;
  return (
    <Surface
      gap="sm"
      aria-label={t('regions.label', { region, stampCount, breweryCount })}
      onPress={onPress}
    >
      <Row>
        <AppText variant="bodyStrong" style={layoutStyles.fill}>
          {region}
        </AppText>
        {stampCount === breweryCount ? (
          <Tag icon={Check} label={t('regions.complete')} />
        ) : (
          <AppText variant="caption" color="textMuted">
            {t('regions.count', { stampCount, breweryCount })}
          </AppText>
        )}
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
      <ProgressBar progress={stampCount / breweryCount} />
    </Surface>
  );
}
