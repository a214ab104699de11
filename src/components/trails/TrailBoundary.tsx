import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrails } from '../../hooks/useTrails';
import type { Trail } from '../../lib/api/generated/endpoints';
import type { TrailListName } from '../../lib/api/trails';
import { useAppNavigation } from '../../navigation/appNavigation';
import { EmptyView } from '../common/EmptyView';
import { QueryBoundary } from '../common/QueryBoundary';
import { ScreenFrame } from '../common/ScreenFrame';
import { Skeleton } from '../common/Skeleton';

interface TrailBoundaryProps {
  list: TrailListName;
  trailId: string;
  /** Returns the whole screen. */
  children(trail: Trail): ReactNode;
}

/** Reads a trail from its cached list, or shows a loading, error or not-found screen. */
export function TrailBoundary({ list, trailId, children }: TrailBoundaryProps) {
  const { t } = useTranslation('trails');
  const navigation = useAppNavigation();
  const query = useTrails(list);
  const trail = query.data?.find(({ id }) => id === trailId);
  if (trail) {
    return children(trail);
  }
  return (
    <ScreenFrame title={t('trail')}>
      <QueryBoundary query={query} skeleton={<Skeleton heroHeight={200} rowCount={3} />}>
        {() => (
          <EmptyView
            icon={RouteOff}
            title={t('missing.title')}
            message={t('missing.message')}
            action={{ label: t('missing.back'), onPress: navigation.goBack }}
          />
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}
