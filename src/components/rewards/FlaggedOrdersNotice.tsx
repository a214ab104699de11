import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useListFlaggedOrdersQuery } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { Banner } from '../common/Banner';

/** For admins. Renders nothing while no open order is flagged. */
export function FlaggedOrdersNotice() {
  const { t } = useTranslation('rewards');
  const navigation = useAppNavigation();
  const orderCount = useListFlaggedOrdersQuery().data?.items.length ?? 0;
  if (orderCount === 0) {
    return null;
  }
  return (
    <Banner
      icon={Flag}
      message={t('flags.notice', { count: orderCount })}
      action={{
        label: t('flags.review'),
        onPress: () => navigation.navigate('AdminOrders', { filter: 'flagged' }),
      }}
    />
  );
}
