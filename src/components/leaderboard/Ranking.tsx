import { View } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { LeaderboardEntry } from '../../lib/api/generated/endpoints';
import { radii, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { Divider } from '../common/Divider';
import { RecyclingList } from '../common/RecyclingList';
import { Podium } from './Podium';
import { RankRow } from './RankRow';

const podiumSize = 3;

interface RankingProps {
  entries: LeaderboardEntry[];
  onRefresh(): unknown;
}

export function Ranking({ entries, onRefresh }: RankingProps) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <RecyclingList
      data={entries.slice(podiumSize)}
      keyExtractor={entry => String(entry.rank)}
      ListHeaderComponent={<Podium entries={entries} />}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            item.rank === entries.length && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          <RankRow entry={item} />
        </View>
      )}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
