import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useToast } from '../components/common/ToastProvider';
import { i18n } from '../i18n/i18n';
import { navigationRef } from '../navigation/appNavigation';
import { useServices } from '../services/ServicesContext';
import { selectDisplayedEntryId } from '../store/checkInQueueSlice';
import { selectIsForeground } from '../store/connectivitySlice';
import { selectUserId } from '../store/sessionSlice';
import type { RootState } from '../store/store';
import { describeEntryStatus } from './describeEntryStatus';
import type { QueueEntry } from './queueEntry';
import { getNotificationId, passportPath } from './queueReminder';

/** Returns memoized functions that announce an entry's result, only while its owner is signed in. */
export function useQueueAnnouncements() {
  const store = useStore<RootState>();
  const { push, crashReports } = useServices();
  const showToast = useToast();

  return useMemo(() => {
    const isOwnerSignedIn = (entry: QueueEntry) => selectUserId(store.getState()) === entry.ownerId;

    function announceResult(entry: QueueEntry) {
      if (!isOwnerSignedIn(entry)) {
        return;
      }
      const { name } = entry.brewery;
      const status = describeEntryStatus(entry);
      if (!selectIsForeground(store.getState())) {
        const id = `${getNotificationId(entry)}/result`;
        push
          .showLocalNotification({ id, title: name, body: status, path: passportPath })
          .catch(crashReports.reportError);
      } else if (selectDisplayedEntryId(store.getState()) !== entry.id) {
        showToast({
          message: i18n.t('checkIn:status.announcement', { name, status }),
          isError: Boolean(entry.refusal),
          action: {
            label: i18n.t('checkIn:status.view'),
            onPress: () => navigationRef.navigate('CheckInResult', { checkInId: entry.id }),
          },
        });
      }
    }

    function announceDroppedPhoto(entry: QueueEntry) {
      if (isOwnerSignedIn(entry)) {
        const { name } = entry.brewery;
        showToast({ message: i18n.t('checkIn:photoDropped', { name }), isError: true });
      }
    }

    return { announceResult, announceDroppedPhoto };
  }, [store, push, crashReports, showToast]);
}
