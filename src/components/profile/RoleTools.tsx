import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import type { User } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';

/** Buttons that open the staff or admin screens. It renders nothing for a visitor. */
export function RoleTools({ user }: { user: User }) {
  const { t } = useTranslation('profile');
  const { navigate } = useAppNavigation();
  switch (user.role) {
    case 'admin':
      return (
        <Button icon={LayoutDashboard} label={t('admin')} onPress={() => navigate('AdminHome')} />
      );
    case 'staff':
      return (
        <Column gap="sm">
          <Button
            icon={ScanLine}
            label={t('confirmCode')}
            onPress={() => navigate('StaffConfirm')}
          />
          <Button
            icon={Store}
            label={t('myBrewery')}
            variant="outline"
            onPress={() => navigate('StaffBrewery')}
          />
        </Column>
      );
    case 'visitor':
      return null;
  }
}
