import { useTranslation } from 'react-i18next';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import type { User } from '../../lib/api/generated/endpoints';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';

export function PersonIdentity({ user, avatarSize }: { user: User; avatarSize: number }) {
  const { t } = useTranslation('admin');
  const brewery = useBreweriesById().get(user.staffBreweryId ?? '');
  return (
    <Row gap="md">
      <Avatar name={user.displayName} url={user.avatarUrl} size={avatarSize} />
      <Column gap="xxs" fill>
        <AppText variant="bodyStrong">{user.displayName}</AppText>
        <AppText variant="caption" color="textMuted">
          {user.email}
        </AppText>
        {user.role !== 'visitor' && (
          <Row>
            <Tag
              tone={user.role === 'admin' ? 'points' : 'primary'}
              label={joinDetails(t(`roles.${user.role}`), brewery?.name)}
            />
          </Row>
        )}
      </Column>
    </Row>
  );
}
