import { useEffect } from 'react';
import { useRegisterPushTokenMutation } from '../lib/api/generated/endpoints';
import { connectLiveSocket } from '../lib/api/liveSocket';
import { useServices } from '../services/ServicesContext';
import { selectHasNetwork, selectIsForeground } from '../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useNotificationAlerts } from './useNotificationAlerts';

/** Owns the socket, which is open while the app is in the foreground and has a network. */
export function useLiveUpdates() {
  const dispatch = useAppDispatch();
  const { push, crashReports } = useServices();
  const [registerPushToken] = useRegisterPushTokenMutation();
  const hasNetwork = useAppSelector(selectHasNetwork);
  const isForeground = useAppSelector(selectIsForeground);
  useNotificationAlerts();

  useEffect(() => {
    if (hasNetwork && isForeground) {
      return dispatch(connectLiveSocket());
    }
  }, [dispatch, hasNetwork, isForeground]);

  useEffect(() => {
    if (hasNetwork) {
      push
        .registerToken()
        .then(token => registerPushToken({ body: { token } }))
        .catch(crashReports.reportError);
    }
  }, [push, crashReports, registerPushToken, hasNetwork]);
}
