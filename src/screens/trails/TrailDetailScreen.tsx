import { TrailBoundary } from '../../components/trails/TrailBoundary';
import { TrailEditor } from '../../components/trails/TrailEditor';
import type { RouteProps } from '../../navigation/appNavigation';

export function TrailDetailScreen({ route }: RouteProps<'TrailDetail'>) {
  return (
    <TrailBoundary list="own" trailId={route.params.trailId}>
      {trail => <TrailEditor list="own" trail={trail} />}
    </TrailBoundary>
  );
}
