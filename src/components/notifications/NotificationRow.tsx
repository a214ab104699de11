import { useTranslation } from 'react-i18next';
import type { Notification } from '../../lib/api/generated/endpoints';
import { openLinkPath } from '../../navigation/useDeepLinks';
import { formatDateTime } from '../../utils/dateFormat';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';
import { getSubjectPath, notificationIcons } from './notificationKinds';

export function NotificationRow({
  notification,
  isNew,
}: {
  notification: Notification;
  isNew: boolean;
}) {
  const { t } = useTranslation('notifications');
  return (
    <Surface padding="md" onPress={() => openLinkPath(getSubjectPath(notification))}>
      <Row gap="md" align="flex-start">
        <IconTile id={notification.kind} icon={notificationIcons[notification.kind]} size={44} />
        <Column gap="xxs" fill>
          <AppText variant="bodyStrong">{notification.title}</AppText>
          <AppText variant="bodySmall">{notification.body}</AppText>
          <Row justify="space-between" wrap>
            <AppText variant="caption" color="textMuted">
              {formatDateTime(notification.createdAt)}
            </AppText>
            {isNew && <Tag label={t('new')} />}
          </Row>
        </Column>
      </Row>
    </Surface>
  );
}
