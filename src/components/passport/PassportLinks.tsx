import Gift from 'lucide-react-native/icons/gift';
import Tag from 'lucide-react-native/icons/tag';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/appNavigation';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Surface } from '../common/Surface';

const links = [
  { routeName: 'Rewards', icon: Gift },
  { routeName: 'Deals', icon: Tag },
  { routeName: 'Leaderboard', icon: Trophy },
] as const;

export function PassportLinks() {
  const { t } = useTranslation('passport');
  const navigation = useAppNavigation();
  return (
    <Row align="stretch" wrap>
      {links.map(({ routeName, icon }) => (
        <Surface
          key={routeName}
          padding="xs"
          gap="xxs"
          aria-label={t(`links.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
          style={styles.link}
        >
          <Icon icon={icon} color="primary" />
          <AppText variant="captionStrong">{t(`links.${routeName}`)}</AppText>
        </Surface>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
