import { useTranslation } from 'react-i18next';
import type { ReferralSummary } from '../../lib/api/generated/endpoints';
import type { ColorName } from '../../styles/colors';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { layoutStyles, Row } from '../common/Layout';
import { Surface } from '../common/Surface';

export function ReferralResults({ summary }: { summary: ReferralSummary }) {
  const { t } = useTranslation('invite');
  const { joinedCount, stampedCount, pointsEarned } = summary;
  const unstampedCount = joinedCount - stampedCount;
  return (
    <>
      <Row align="stretch">
        <ResultTile
          value={joinedCount}
          label={t('joined', { count: joinedCount })}
          color="primary"
        />
        <ResultTile value={pointsEarned} label={t('pointsEarned')} color="pointsText" />
      </Row>
      {(joinedCount === 0 || unstampedCount > 0) && (
        <AppText variant="caption" color="textMuted">
          {joinedCount === 0 ? t('noFriends') : t('waiting', { count: unstampedCount })}
        </AppText>
      )}
    </>
  );
}

function ResultTile({ value, label, color }: { value: number; label: string; color: ColorName }) {
  return (
    <Surface accessible gap="none" style={layoutStyles.fill} testID="invite-result-tile">
      <AppText variant="title" color={color}>
        {formatNumber(value)}
      </AppText>
      <AppText variant="bodySmall">{label}</AppText>
    </Surface>
  );
}
