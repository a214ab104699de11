import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import { useAppNavigation } from '../../navigation/appNavigation';
import { formatDate } from '../../utils/dateFormat';
import { StampArtwork } from '../artwork/StampArtwork';
import { EmptyView } from '../common/EmptyView';

/** For an ID that is not in the directory. A former member still shows the user's stamp. */
export function UnlistedBreweryView({ breweryId }: { breweryId: string }) {
  const { t } = useTranslation('brewery');
  const navigation = useAppNavigation();
  const stamp = useStampsByBreweryId().get(breweryId);
  const action = {
    label: t('browse'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
  };
  if (!stamp) {
    return (
      <EmptyView
        icon={MapPinOff}
        title={t('notListed.title')}
        message={t('notListed.message')}
        action={action}
      />
    );
  }
  return (
    <EmptyView
      artwork={<StampArtwork {...stamp} name={stamp.breweryName} size={168} />}
      title={stamp.breweryName}
      message={t('formerMember', { date: formatDate(stamp.stampedAt, 'full', stamp.timeZone) })}
      action={action}
    />
  );
}
