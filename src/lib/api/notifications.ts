import type { AppThunk } from '../../store/store';
import { api, type Notification, type NotificationKind } from './generated/endpoints';

/** Shows a notification from the socket at once, and refetches the list for its new cursor. */
export function addReceivedNotification(notification: Notification): AppThunk {
  return dispatch => {
    dispatch(
      api.util.updateQueryData('listNotifications', {}, page => {
        if (!page.items.some(({ id }) => id === notification.id)) {
          page.items.unshift(notification);
        }
      }),
    );
    dispatch(api.util.invalidateTags(['notifications']));
  };
}

/** Applies the switch at once. On failure it switches back and rejects. */
export function setPushEnabled(
  kind: NotificationKind,
  isEnabled: boolean,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const patch = dispatch(
      api.util.updateQueryData('getPushSettings', undefined, settings => {
        const otherKinds = settings.mutedKinds.filter(mutedKind => mutedKind !== kind);
        settings.mutedKinds = isEnabled ? otherKinds : [...otherKinds, kind];
      }),
    );
    try {
      await dispatch(
        api.endpoints.updatePushSetting.initiate({ body: { kind, isEnabled } }),
      ).unwrap();
    } catch (error) {
      patch.undo();
      throw error;
    }
  };
}
