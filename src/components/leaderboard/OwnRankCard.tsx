import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { OwnRank } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { Surface } from '../common/Surface';
import { RankRow } from './RankRow';

export function OwnRankCard({ ownRank }: { ownRank: OwnRank }) {
  return (
    <Surface padding="none" style={useStyles().card} testID="leaderboard-own-rank-card">
      <OwnRankRow {...ownRank} />
    </Surface>
  );
}

function OwnRankRow({ rank, points, isHidden }: OwnRank) {
  const { t } = useTranslation('leaderboard');
  const navigation = useAppNavigation();
  const { displayName, avatarUrl, showOnLeaderboard } = useCurrentUser();

  if (isHidden && showOnLeaderboard) {
    return <ListRow icon={EyeOff} title={t('hidden')} description={t('hiddenByAdmin')} />;
  }
  if (isHidden) {
    return (
      <ListRow
        icon={EyeOff}
        title={t('hidden')}
        description={t('hiddenBySetting')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Profile' })}
      />
    );
  }
  if (rank === undefined) {
    return (
      <ListRow
        leading={<Avatar name={displayName} url={avatarUrl} size={36} />}
        title={t('unranked')}
        description={t('unrankedHint')}
      />
    );
  }
  return <RankRow entry={{ rank, points, displayName, avatarUrl, isCurrentUser: true }} />;
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
