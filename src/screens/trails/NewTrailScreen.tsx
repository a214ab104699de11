import { NewTrailForm } from '../../components/trails/NewTrailForm';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';

export function NewTrailScreen({ route }: RouteProps<'NewTrail'>) {
  const navigation = useAppNavigation();
  return (
    <NewTrailForm
      list="own"
      suggestedName={route.params?.suggestedName}
      suggestedBreweryIds={route.params?.breweryIds}
      onCreated={trailId => navigation.replace('TrailDetail', { trailId })}
    />
  );
}
