import Share2 from 'lucide-react-native/icons/share-2';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseIfOpen } from '../../hooks/useCloseIfOpen';
import { useHasTimedOut } from '../../hooks/useHasTimedOut';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Surface } from '../common/Surface';
import { ShareImage, type Visit } from './ShareImage';
import { useCheckInPhotoUri } from './useCheckInPhotoUri';

/** After this, the image can be shared with its illustration in place of the photo. */
const photoLoadTimeoutMs = 5000;

/** Previews the branded image and hands it to the system's share sheet. */
export function ShareCheckInSheet({ checkIn, brewery, onClose }: Visit & { onClose(): void }) {
  const { t } = useTranslation('passport');
  const { files, share, crashReports } = useServices();
  const imageRef = useRef<View>(null);
  const closeIfOpen = useCloseIfOpen(onClose);
  const photoUri = useCheckInPhotoUri(checkIn);
  const [loadedUri, setLoadedUri] = useState<string>();
  const markPhotoLoaded = useCallback(() => setLoadedUri(photoUri), [photoUri]);
  const isPhotoLoading = photoUri !== undefined && photoUri !== loadedUri;
  const hasPhotoTimedOut = useHasTimedOut(isPhotoLoading, photoLoadTimeoutMs);

  const [shareCheckIn, isSharing] = useAsyncAction(async () => {
    const { name, city } = brewery;
    const messageKey = checkIn.isNewStamp ? 'share.stampMessage' : 'share.visitMessage';
    // Without the image, the message is still worth sharing.
    const file = await files.captureView(imageRef).catch(crashReports.reportError);
    await share.openShareSheet({ message: t(messageKey, { name, city }), file: file ?? undefined });
    closeIfOpen();
  });

  return (
    <Sheet
      title={t('share.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('share.action')}
          icon={Share2}
          isBusy={isSharing || (isPhotoLoading && !hasPhotoTimedOut)}
          onPress={shareCheckIn}
        />
      }
    >
      <Surface variant="brand" padding="none">
        <ShareImage
          ref={imageRef}
          checkIn={checkIn}
          brewery={brewery}
          photoUri={photoUri}
          onPhotoLoadEnd={markPhotoLoaded}
        />
      </Surface>
    </Sheet>
  );
}
