import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { isConnectionError, toApiError } from '../../lib/api/apiError';
import { EmptyView } from './EmptyView';

export function ErrorView({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const { t } = useTranslation();
  const [retry, isRetrying] = useAsyncAction(async () => onRetry());
  const isOffline = isConnectionError(error);
  return (
    <EmptyView
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'points' : 'danger'}
      title={t(isOffline ? 'errors.offlineTitle' : 'errors.loadTitle')}
      message={toApiError(error).message}
      action={{ label: t('actions.retry'), icon: RotateCw, isBusy: isRetrying, onPress: retry }}
    />
  );
}
