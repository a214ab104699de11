import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/common/EmptyView';
import { IconButton } from '../../components/common/IconButton';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryList } from '../../components/common/QueryList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { AlertPermissionBanner } from '../../components/notifications/AlertPermissionBanner';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { useFindBreweryAction } from '../../components/passport/useFindBreweryAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  api,
  useMarkNotificationsReadMutation,
  type Notification,
} from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';

/** Marks the listed notifications as read, and returns the IDs that were unread during this visit. */
function useNewNotificationIds(notifications: Notification[] | undefined): string[] {
  const [markRead] = useMarkNotificationsReadMutation();
  const [newIds, setNewIds] = useState<string[]>([]);
  useEffect(() => {
    const unread = notifications?.filter(({ id, readAt }) => !readAt && !newIds.includes(id)) ?? [];
    if (unread.length > 0) {
      setNewIds([...newIds, ...unread.map(({ id }) => id)]);
      markRead({ body: { createdUntil: unread[0].createdAt } });
    }
  }, [notifications, newIds, markRead]);
  return newIds;
}

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const query = usePagedQuery(api.endpoints.listNotifications, {});
  const newIds = useNewNotificationIds(query.data?.items);
  const findBreweryAction = useFindBreweryAction();

  return (
    <ScreenFrame
      title={t('title')}
      layout="fixed"
      actions={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <OfflineBanner />
      <AlertPermissionBanner />
      <QueryList
        query={query}
        items={query.data?.items}
        renderItem={notification => (
          <NotificationRow notification={notification} isNew={newIds.includes(notification.id)} />
        )}
        emptyView={
          <EmptyView
            icon={Bell}
            title={t('empty.title')}
            message={t('empty.message')}
            action={findBreweryAction}
          />
        }
      />
    </ScreenFrame>
  );
}
