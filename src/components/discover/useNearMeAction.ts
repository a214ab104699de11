import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { SearchOrigin } from '../../hooks/useSearchOrigin';
import { useServices } from '../../services/ServicesContext';
import { useConfirm } from '../common/ConfirmProvider';

/** Returns an action that sorts from the device's position, asking for whatever that needs. */
export function useNearMeAction(origin: SearchOrigin) {
  const { t } = useTranslation(['discover', 'common']);
  const { permissions } = useServices();
  const askConfirmation = useConfirm();

  async function offerSettings(problem: 'denied' | 'unavailable') {
    const isConfirmed = await askConfirmation({
      title: t(`location.titles.${problem}`),
      message: t('location.settingsMessage'),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (isConfirmed) {
      await permissions.openSettings(problem === 'denied' ? 'app' : 'locationServices');
    }
  }

  const [selectNearMe] = useAsyncAction(async () => {
    origin.selectDevicePosition();
    if (origin.locationStatus === 'requestable') {
      if ((await origin.requestPermission()) === 'blocked') {
        await offerSettings('denied');
      }
    } else if (origin.locationStatus === 'denied' || origin.locationStatus === 'unavailable') {
      await offerSettings(origin.locationStatus);
      origin.restartWatch();
    }
  });
  return selectNearMe;
}
