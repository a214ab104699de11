import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { User } from '../../lib/api/generated/endpoints';
import { spacing } from '../../styles/metrics';
import { formatDate } from '../../utils/dateFormat';
import { countCodePoints } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { AvatarRing } from './AvatarRing';

const avatarSize = 58;
const maxLargeNameLength = 12;

export function ProfileHero({ user, onEdit }: { user: User; onEdit(): void }) {
  const { t } = useTranslation('profile');
  const isLongName = countCodePoints(user.displayName) > maxLargeNameLength;
  return (
    <Surface variant="brand" testID="profile-hero-surface">
      <Row gap="md">
        <AvatarRing avatarSize={avatarSize}>
          <Avatar name={user.displayName} url={user.avatarUrl} size={avatarSize} />
        </AvatarRing>
        <Column gap="xxs" fill>
          <AppText variant={isLongName ? 'subheading' : 'heading'}>{user.displayName}</AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row gap="none" justify="space-between" wrap style={styles.actionRow}>
        <AppText variant="caption" color="pointsText">
          {t('memberSince', { date: formatDate(user.createdAt) })}
        </AppText>
        <Button
          icon={Pencil}
          label={t('edit.title')}
          variant="text"
          size="small"
          onPress={onEdit}
        />
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  // The button's touch target extends into the surface's padding.
  actionRow: { marginTop: -spacing.sm, marginRight: -spacing.sm, marginBottom: -spacing.md },
});
