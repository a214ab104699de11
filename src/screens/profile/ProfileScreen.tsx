import Bell from 'lucide-react-native/icons/bell';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Tag } from '../../components/common/Tag';
import { AccountSection } from '../../components/profile/AccountSection';
import { ListSection } from '../../components/profile/ListSection';
import { ProfileHero } from '../../components/profile/ProfileHero';
import { RoleTools } from '../../components/profile/RoleTools';
import { SettingsSection } from '../../components/profile/SettingsSection';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useUnreadNotificationCount } from '../../hooks/useUnreadNotificationCount';
import { useAppNavigation } from '../../navigation/appNavigation';
import { useServices } from '../../services/ServicesContext';

export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const { navigate } = useAppNavigation();
  const { configuration } = useServices();
  const user = useCurrentUser();
  const unreadCount = useUnreadNotificationCount();

  return (
    <ScreenFrame title={t('common:tabs.Profile')} leading="none">
      <OfflineBanner />
      <ProfileHero user={user} onEdit={() => navigate('EditProfile')} />
      <RoleTools user={user} />
      <ListGroup>
        <ListRow
          icon={Bell}
          title={t('notifications')}
          trailing={
            unreadCount > 0 ? <Tag label={t('unreadCount', { count: unreadCount })} /> : undefined
          }
          onPress={() => navigate('Notifications')}
        />
        <ListRow icon={UserPlus} title={t('invite')} onPress={() => navigate('Invite')} />
      </ListGroup>
      <SettingsSection />
      <ListSection title={t('help')}>
        <ListRow icon={LifeBuoy} title={t('support')} onPress={() => navigate('Support')} />
        {user.role === 'visitor' && (
          <ListRow icon={Store} title={t('joinStaff')} onPress={() => navigate('JoinStaff')} />
        )}
        <ListRow
          icon={ShieldCheck}
          title={t('privacy')}
          onPress={() => navigate('PrivacyNotice')}
        />
        <ListRow icon={Scale} title={t('licenses.title')} onPress={() => navigate('Licenses')} />
      </ListSection>
      <AccountSection />
      <AppText variant="caption" color="textMuted" align="center">
        {t('version', { version: configuration.appVersion })}
      </AppText>
    </ScreenFrame>
  );
}
