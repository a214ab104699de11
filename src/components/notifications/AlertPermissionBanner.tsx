import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../common/Banner';

/** Renders nothing once the phone allows notifications. */
export function AlertPermissionBanner() {
  const { t } = useTranslation(['notifications', 'common']);
  const { permissions } = useServices();
  const { status, requestPermission } = usePermission('notifications');
  if (status === undefined || status === 'granted') {
    return null;
  }
  if (status === 'requestable') {
    return (
      <Banner
        tone="primary"
        icon={BellRing}
        message={t('permission.rationale')}
        action={{ label: t('permission.allow'), onPress: requestPermission }}
      />
    );
  }
  return (
    <Banner
      icon={BellOff}
      message={t('permission.blocked')}
      action={{ label: t('common:actions.openSettings'), onPress: permissions.openSettings }}
    />
  );
}
