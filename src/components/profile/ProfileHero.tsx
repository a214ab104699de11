import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { User } from '../../lib/api/generated/endpoints';
import { formatDate } from '../../utils/dateFormat';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { AvatarRing } from './AvatarRing';

const avatarSize = 58;

export function ProfileHero({ user, onEdit }: { user: User; onEdit(): void }) {
  const { t } = useTranslation('profile');
  return (
    <Surface variant="brand" testID="profile-hero-surface">
      <Row gap="md">
        <AvatarRing avatarSize={avatarSize}>
          <Avatar name={user.displayName} url={user.avatarUrl} size={avatarSize} />
        </AvatarRing>
        <Column gap="xxs" fill>
          <AppText variant="heading" numberOfLines={2}>
            {user.displayName}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </AppText>
          <AppText variant="caption" color="pointsText">
            {t('memberSince', { date: formatDate(user.createdAt) })}
          </AppText>
        </Column>
        <IconButton icon={Pencil} label={t('edit.title')} color="primary" onPress={onEdit} />
      </Row>
    </Surface>
  );
}
