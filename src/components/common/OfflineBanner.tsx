import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { Banner } from './Banner';

/** Renders nothing while online. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <Banner icon={WifiOff} title={t('offline.title')} message={message ?? t('offline.message')} />
  ) : null;
}
