import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LeaderboardEntry } from '../../lib/api/generated/endpoints';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { layoutStyles, Row } from '../common/Layout';

export function RankRow({ entry }: { entry: LeaderboardEntry }) {
  const { t } = useTranslation('leaderboard');
  const { rank, points, isCurrentUser } = entry;
  const name = isCurrentUser ? t('you') : entry.displayName;
  return (
    <Row
      accessible
      role="group"
      aria-label={t('entry', { rank, name, points })}
      gap="md"
      style={styles.row}
    >
      <AppText
        variant={isCurrentUser ? 'label' : 'captionStrong'}
        color={isCurrentUser ? 'text' : 'textMuted'}
        style={styles.rank}
      >
        {formatNumber(rank)}
      </AppText>
      <Avatar name={entry.displayName} url={entry.avatarUrl} size={36} />
      <AppText variant="bodyStrong" style={layoutStyles.fill}>
        {name}
      </AppText>
      <AppText variant="label" color="pointsText">
        {formatNumber(points)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  rank: { minWidth: 20 },
});
