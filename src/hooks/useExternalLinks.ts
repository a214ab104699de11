import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useToast } from '../components/common/ToastProvider';
import { useServices } from '../services/ServicesContext';
import { buildDirectionsUrl, type Destination } from '../utils/directionsUrl';

export function useExternalLinks() {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();

  function openUrl(url: string) {
    links.openUrl(url).catch(() => showToast({ message: t('errors.openLink'), isError: true }));
  }

  function openDirections(destination: Destination) {
    openUrl(buildDirectionsUrl(destination, Platform.OS));
  }

  return { openUrl, openDirections };
}
