import { useEffect, useState } from 'react';
import type { CheckIn } from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';
import { selectEntry } from '../../store/checkInQueueSlice';
import { useAppSelector } from '../../store/hooks';

/** Returns the attached photo's URL, or the phone's copy of a photo that is still queued. */
export function useCheckInPhotoUri({ id, photoUrl }: CheckIn): string | undefined {
  const { files, crashReports } = useServices();
  const queuedName = useAppSelector(state => selectEntry(state, id)?.photo?.name);
  const [localFile, setLocalFile] = useState<{ name: string; uri?: string }>();
  useEffect(() => {
    if (queuedName) {
      files
        .getPersistentUri(queuedName)
        .then(uri => setLocalFile({ name: queuedName, uri: uri ?? undefined }))
        .catch(crashReports.reportError);
    }
  }, [files, crashReports, queuedName]);
  return photoUrl ?? (localFile?.name === queuedName ? localFile?.uri : undefined);
}
