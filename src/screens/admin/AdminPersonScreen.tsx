import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Surface } from '../../components/common/Surface';
import { PersonActions } from '../../components/people/PersonActions';
import { PersonActivity } from '../../components/people/PersonActivity';
import { PersonIdentity } from '../../components/people/PersonIdentity';
import { useGetUserRecordQuery } from '../../lib/api/generated/endpoints';
import type { RouteProps } from '../../navigation/appNavigation';
import { formatDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';

export function AdminPersonScreen({ route }: RouteProps<'AdminPerson'>) {
  const { t } = useTranslation('admin');
  const query = useGetUserRecordQuery(
    { id: route.params.userId },
    { refetchOnMountOrArgChange: true },
  );
  return (
    <ScreenFrame title={t('person.title')} layout="fixed">
      {query.data && <OfflineBanner />}
      <QueryBoundary query={query}>
        {record => (
          <PersonActivity
            record={record}
            onRefresh={query.refetch}
            header={
              <>
                <Surface variant="brand">
                  <PersonIdentity user={record.user} avatarSize={56} />
                  <AppText variant="caption" color="textMuted">
                    {joinDetails(
                      t('badges.stamps', { count: record.stamps.length }),
                      t('person.joined', { date: formatDate(record.user.createdAt) }),
                    )}
                  </AppText>
                </Surface>
                <PersonActions record={record} />
              </>
            }
          />
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}
