import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { Column } from '../../components/common/Layout';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Skeleton } from '../../components/common/Skeleton';
import { TrailArtwork } from '../../components/trails/TrailArtwork';
import { TrailTile } from '../../components/trails/TrailTile';
import { useTrails } from '../../hooks/useTrails';
import type { Trail } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';

export function TrailsScreen() {
  const { t } = useTranslation(['trails', 'common']);
  const navigation = useAppNavigation();
  const ownQuery = useTrails('own');
  const featuredQuery = useTrails('featured');
  const hasOwnTrails = Boolean(ownQuery.data?.length);
  const hasOnlyFeaturedFailed = Boolean(
    ownQuery.data && !featuredQuery.data && featuredQuery.error,
  );
  const newTrailAction = {
    label: t('new.own'),
    icon: Plus,
    onPress: () => navigation.navigate('NewTrail'),
  };

  return (
    <ScreenFrame
      title={t('common:tabs.Trails')}
      leading="none"
      actions={hasOwnTrails && <Button {...newTrailAction} size="small" />}
      onRefresh={() => Promise.all([ownQuery.refetch(), featuredQuery.refetch()])}
    >
      <OfflineBanner />
      <QueryBoundary query={ownQuery} skeleton={<Skeleton rowCount={3} />}>
        {trails =>
          hasOwnTrails ? (
            <TrailSection title={t('ownHeading')} trails={trails} routeName="TrailDetail" />
          ) : (
            <EmptyView
              artwork={<TrailArtwork />}
              title={t('empty.title')}
              message={t('empty.message')}
              action={newTrailAction}
            />
          )
        }
      </QueryBoundary>
      <TrailSection
        title={t('featured.title')}
        trails={featuredQuery.data ?? []}
        routeName="FeaturedTrail"
      />
      {hasOnlyFeaturedFailed && (
        <Banner
          message={t('featured.loadFailed')}
          action={{ label: t('common:actions.retry'), onPress: featuredQuery.refetch }}
        />
      )}
    </ScreenFrame>
  );
}

interface TrailSectionProps {
  title: string;
  trails: Trail[];
  routeName: 'TrailDetail' | 'FeaturedTrail';
}

function TrailSection({ title, trails, routeName }: TrailSectionProps) {
  const navigation = useAppNavigation();
  if (trails.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionHeading title={title} />
      {trails.map(trail => (
        <TrailTile
          key={trail.id}
          trail={trail}
          onPress={() => navigation.navigate(routeName, { trailId: trail.id })}
        />
      ))}
    </Column>
  );
}
