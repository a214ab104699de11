import { useTranslation } from 'react-i18next';
import { ManageList } from '../../components/adminHome/ManageList';
import { PendingTasks } from '../../components/adminHome/PendingTasks';
import { SetupPrompt } from '../../components/adminHome/SetupPrompt';
import { VisitRanking } from '../../components/adminHome/VisitRanking';
import { WeeklyCheckInChart } from '../../components/adminHome/WeeklyCheckInChart';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Skeleton } from '../../components/common/Skeleton';
import {
  useGetAdminSummaryQuery,
  useGetVisitStatisticsQuery,
} from '../../lib/api/generated/endpoints';

const chartSkeletonHeight = 180;

export function AdminHomeScreen() {
  const { t } = useTranslation('admin');
  const summaryQuery = useGetAdminSummaryQuery(undefined, { refetchOnMountOrArgChange: true });
  const statisticsQuery = useGetVisitStatisticsQuery();
  const hasBreweries = Boolean(summaryQuery.data?.breweryCount);
  return (
    <ScreenFrame
      title={t('home.title')}
      onRefresh={() => Promise.all([summaryQuery.refetch(), statisticsQuery.refetch()])}
    >
      {summaryQuery.data && <OfflineBanner />}
      <QueryBoundary
        query={summaryQuery}
        skeleton={<Skeleton rowCount={2} heroHeight={chartSkeletonHeight} />}
      >
        {summary => (
          <>
            <SetupPrompt summary={summary} />
            <PendingTasks summary={summary} />
          </>
        )}
      </QueryBoundary>
      {hasBreweries && (
        <QueryBoundary
          query={statisticsQuery}
          skeleton={<Skeleton rowCount={0} heroHeight={chartSkeletonHeight} />}
        >
          {({ weeks }) => <WeeklyCheckInChart weeks={weeks} />}
        </QueryBoundary>
      )}
      <ManageList summary={summaryQuery.data} />
      {hasBreweries && statisticsQuery.data && <VisitRanking statistics={statisticsQuery.data} />}
    </ScreenFrame>
  );
}
