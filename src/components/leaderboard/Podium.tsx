import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LeaderboardEntry } from '../../lib/api/generated/endpoints';
import { radii, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';

/** From left to right. */
const steps = [
  { rank: 2, minHeight: 62 },
  { rank: 1, minHeight: 88 },
  { rank: 3, minHeight: 46 },
];

/** The first three of `entries`. A step without an entry stays empty. */
export function Podium({ entries }: { entries: LeaderboardEntry[] }) {
  const styles = useStyles();
  return (
    <Row align="flex-end" style={styles.podium}>
      {steps.map(({ rank, minHeight }) => (
        <Column key={rank} gap="sm" fill>
          {rank <= entries.length && <PodiumEntry entry={entries[rank - 1]} />}
          <View aria-hidden style={[styles.step, rank === 1 && styles.firstStep, { minHeight }]}>
            <AppText variant="title" color={rank === 1 ? 'brandBackground' : 'primary'}>
              {rank}
            </AppText>
          </View>
        </Column>
      ))}
    </Row>
  );
}

function PodiumEntry({ entry }: { entry: LeaderboardEntry }) {
  const { t } = useTranslation('leaderboard');
  const styles = useStyles();
  const { rank, displayName, points } = entry;
  return (
    <Column
      accessible
      role="group"
      aria-label={t('entry', { rank, name: displayName, points })}
      align="center"
      gap="xs"
    >
      {rank === 1 && <Icon icon={Crown} size={26} color="pointsText" />}
      <Avatar name={displayName} url={entry.avatarUrl} size={rank === 1 ? 68 : 56} />
      <AppText
        variant="label"
        color={entry.isCurrentUser ? 'primary' : 'text'}
        align="center"
        numberOfLines={2}
        style={styles.name}
      >
        {displayName}
      </AppText>
      <Tag label={t('shortPoints', { count: points })} />
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  podium: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  firstStep: { backgroundColor: colors.highlight },
  name: { alignSelf: 'stretch' },
}));
