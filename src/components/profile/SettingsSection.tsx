import BellRing from 'lucide-react-native/icons/bell-ring';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePreference } from '../../hooks/usePreference';
import { setLeaderboardVisibility } from '../../lib/api/account';
import { useAppNavigation } from '../../navigation/appNavigation';
import { useAppDispatch } from '../../store/hooks';
import { appearancePreference } from '../../styles/ThemeProvider';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { SwitchRow } from '../common/SwitchRow';
import { ListSection } from './ListSection';

const appearances = Object.values(appearancePreference.schema.schema);

export function SettingsSection() {
  const { t } = useTranslation('profile');
  const { navigate } = useAppNavigation();
  const dispatch = useAppDispatch();
  const { showOnLeaderboard } = useCurrentUser();
  const [appearance, setAppearance] = usePreference(appearancePreference);
  const [isAppearanceOpen, setIsAppearanceOpen] = useState(false);
  const [changeVisibility] = useAsyncAction((isVisible: boolean) =>
    dispatch(setLeaderboardVisibility(isVisible)),
  );

  return (
    <>
      <ListSection title={t('settings')}>
        <SwitchRow
          icon={Trophy}
          title={t('leaderboard')}
          description={t('leaderboardDescription')}
          value={showOnLeaderboard}
          onChange={changeVisibility}
        />
        <ListRow
          icon={BellRing}
          title={t('notificationSettings')}
          onPress={() => navigate('NotificationSettings')}
        />
        <ListRow
          icon={SunMoon}
          title={t('appearance.title')}
          value={t(`appearance.${appearance}`)}
          onPress={() => setIsAppearanceOpen(true)}
        />
      </ListSection>
      {isAppearanceOpen && (
        <OptionSheet
          title={t('appearance.title')}
          options={appearances.map(value => ({ value, label: t(`appearance.${value}`) }))}
          value={appearance}
          onChange={setAppearance}
          onClose={() => setIsAppearanceOpen(false)}
        />
      )}
    </>
  );
}
