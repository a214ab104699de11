import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../services/ServicesContext';
import { useConfirm } from '../common/ConfirmProvider';
import { useToast } from '../common/ToastProvider';

/** Returns a function that explains and requests the permission, and resolves to whether it is granted. */
export function useNotificationPermissionPrompt() {
  const { t } = useTranslation(['events', 'common']);
  const { permissions } = useServices();
  const { requestPermission } = usePermission('notifications');
  const askConfirmation = useConfirm();
  const showToast = useToast();

  return async function ensurePermission(): Promise<boolean> {
    let status = await permissions.getStatus('notifications');
    if (status === 'requestable') {
      const shouldRequest = await askConfirmation({
        title: t('reminder.permissionTitle'),
        message: t('reminder.permissionMessage'),
        confirmLabel: t('reminder.permissionConfirm'),
      });
      if (!shouldRequest) {
        return false;
      }
      status = await requestPermission();
    }
    if (status !== 'granted') {
      showToast({
        message: t('reminder.denied'),
        isError: true,
        action: {
          label: t('common:actions.openSettings'),
          onPress: () => permissions.openSettings(),
        },
      });
    }
    return status === 'granted';
  };
}
