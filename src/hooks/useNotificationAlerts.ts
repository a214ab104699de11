import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { array, string } from 'superstruct';
import { useToast } from '../components/common/ToastProvider';
import { getSubjectPath } from '../components/notifications/notificationKinds';
import {
  useGetPushSettingsQuery,
  useListNotificationsQuery,
  type Notification,
} from '../lib/api/generated/endpoints';
import { openLinkPath } from '../navigation/useDeepLinks';
import { useServices } from '../services/ServicesContext';
import { definePreference, usePreference } from './usePreference';

const seenIdsPreference = definePreference({
  name: 'seenNotificationIds',
  scope: 'user',
  schema: array(string()),
  defaultValue: [],
});

/** After a long absence the rest wait in the Notifications screen. */
const maxAlertCount = 3;

/** Alerts once for each unread notification, whether it came live or while the app was closed. */
export function useNotificationAlerts() {
  const { t } = useTranslation('notifications');
  const { push, permissions, crashReports } = useServices();
  const showToast = useToast();
  const notifications = useListNotificationsQuery({}).data?.items;
  const mutedKinds = useGetPushSettingsQuery().data?.mutedKinds;
  const [seenIds, setSeenIds] = usePreference(seenIdsPreference);

  const showAlert = useEffectEvent(async (notification: Notification) => {
    const { id, title, body } = notification;
    const path = getSubjectPath(notification);
    if ((await permissions.getStatus('notifications')) === 'granted') {
      await push.receiveMessage({ id, title, body, path });
    } else {
      showToast({
        message: title,
        action: { label: t('view'), onPress: () => openLinkPath(path) },
      });
    }
  });

  useEffect(() => {
    if (!notifications || !mutedKinds) {
      return;
    }
    const newNotifications = notifications.filter(({ id }) => !seenIds.includes(id));
    if (newNotifications.length === 0) {
      return;
    }
    setSeenIds(notifications.map(({ id }) => id));
    const alerts = newNotifications.filter(
      ({ kind, readAt }) => !readAt && !mutedKinds.includes(kind),
    );
    for (const notification of alerts.slice(0, maxAlertCount).reverse()) {
      showAlert(notification).catch(crashReports.reportError);
    }
  }, [notifications, mutedKinds, seenIds, setSeenIds, crashReports]);
}
