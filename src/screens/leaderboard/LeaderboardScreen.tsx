import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyView } from '../../components/common/EmptyView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Skeleton } from '../../components/common/Skeleton';
import { OwnRankCard } from '../../components/leaderboard/OwnRankCard';
import { Ranking } from '../../components/leaderboard/Ranking';
import { useFindBreweryAction } from '../../components/passport/useFindBreweryAction';
import { useGetLeaderboardQuery, type LeaderboardPeriod } from '../../lib/api/generated/endpoints';

export function LeaderboardScreen() {
  const { t } = useTranslation('leaderboard');
  const findBreweryAction = useFindBreweryAction();
  const [period, setPeriod] = useState<LeaderboardPeriod>('month');
  // `currentData` never holds the other period's ranking.
  const {
    currentData: leaderboard,
    error,
    refetch,
  } = useGetLeaderboardQuery({ period }, { refetchOnMountOrArgChange: true });

  return (
    <ScreenFrame
      title={t('title')}
      layout="fixed"
      footer={leaderboard && <OwnRankCard ownRank={leaderboard.currentUser} />}
    >
      {leaderboard && <OfflineBanner message={t('offline')} />}
      <SegmentedControl
        options={[
          { value: 'month', label: t('periods.month') },
          { value: 'all', label: t('periods.all') },
        ]}
        value={period}
        onChange={setPeriod}
      />
      {leaderboard?.items.length ? (
        <Ranking key={period} entries={leaderboard.items} onRefresh={refetch} />
      ) : (
        <ScrollView>
          <QueryBoundary
            query={{ data: leaderboard, error, refetch }}
            skeleton={<Skeleton heroHeight={220} />}
          >
            {() => (
              <EmptyView
                icon={Trophy}
                tone="points"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
                action={findBreweryAction}
              />
            )}
          </QueryBoundary>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
