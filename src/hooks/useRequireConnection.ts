import { useTranslation } from 'react-i18next';
import { useToast } from '../components/common/ToastProvider';
import { selectHasNetwork } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';

/** Returns a check to run before an online-only action. Offline, it says so and returns false. */
export function useRequireConnection() {
  const { t } = useTranslation();
  const hasNetwork = useAppSelector(selectHasNetwork);
  const showToast = useToast();
  return function requireConnection(): boolean {
    if (!hasNetwork) {
      showToast({ message: t('offline.needsConnection'), isError: true });
    }
    return hasNetwork;
  };
}
