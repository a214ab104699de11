import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/appNavigation';

/** The action of every empty view that a first check-in would fill. */
export function useFindBreweryAction() {
  const { t } = useTranslation('passport');
  const navigation = useAppNavigation();
  return {
    label: t('stamps.findBrewery'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
  };
}
