import type { User } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { Surface } from '../common/Surface';
import { PersonIdentity } from './PersonIdentity';

export function PersonRow({ user }: { user: User }) {
  const navigation = useAppNavigation();
  return (
    <Surface padding="md" onPress={() => navigation.navigate('AdminPerson', { userId: user.id })}>
      <PersonIdentity user={user} avatarSize={44} />
    </Surface>
  );
}
