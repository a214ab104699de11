import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { Badge } from '../../lib/api/generated/endpoints';
import { formatDate } from '../../utils/dateFormat';
import { BadgeArtwork } from '../artwork/BadgeArtwork';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Sheet } from '../common/Sheet';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';
import { countRemainingStamps } from './passportProgress';

interface BadgeSheetProps {
  badge: Badge;
  stampCount: number;
  onClose(): void;
}

export function BadgeSheet({ badge, stampCount, onClose }: BadgeSheetProps) {
  const { t } = useTranslation('passport');
  const { name, description, threshold, earnedAt } = badge;
  return (
    <Sheet title={name} onClose={onClose}>
      <Column align="center" gap="lg">
        <BadgeArtwork badge={badge} isLocked={!earnedAt} size={140} />
        {description ? <AppText align="center">{description}</AppText> : null}
        {earnedAt ? (
          <Tag icon={Check} label={t('badges.earned', { date: formatDate(earnedAt) })} />
        ) : null}
      </Column>
      {!earnedAt && (
        <Surface accessible gap="sm">
          <AppText variant="label">{t('badges.progress', { stampCount, threshold })}</AppText>
          <ProgressBar progress={stampCount / threshold} />
          <AppText variant="caption" color="textMuted">
            {t('badges.remaining', { count: countRemainingStamps(badge, stampCount) })}
          </AppText>
        </Surface>
      )}
    </Sheet>
  );
}
