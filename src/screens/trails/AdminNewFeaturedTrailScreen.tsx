import { NewTrailForm } from '../../components/trails/NewTrailForm';
import { useAppNavigation } from '../../navigation/appNavigation';

export function AdminNewFeaturedTrailScreen() {
  const navigation = useAppNavigation();
  return (
    <NewTrailForm
      list="admin"
      onCreated={trailId => navigation.replace('AdminFeaturedTrail', { trailId })}
    />
  );
}
