import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from '../services/locationServices';
import { useServices } from '../services/ServicesContext';
import { selectIsForeground } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';
import { createEmitter } from '../utils/emitter';

const permissionAnswers = createEmitter<{ name: PermissionName; status: PermissionStatus }>();

/** `status` is undefined until first read. It follows other screens' requests and the settings. */
export function usePermission(name: PermissionName) {
  const { permissions } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    if (isForeground) {
      permissions.getStatus(name).then(latestStatus => {
        // Android reads a blocked permission as requestable.
        setStatus(previous =>
          previous === 'blocked' && latestStatus === 'requestable' ? previous : latestStatus,
        );
      });
    }
  }, [permissions, name, isForeground]);

  useEffect(
    () =>
      permissionAnswers.subscribe(answer => {
        if (answer.name === name) {
          setStatus(answer.status);
        }
      }),
    [name],
  );

  const requestPermission = useCallback(async () => {
    const answeredStatus = await permissions.requestPermission(name);
    permissionAnswers.emit({ name, status: answeredStatus });
    return answeredStatus;
  }, [permissions, name]);

  return { status, requestPermission };
}
