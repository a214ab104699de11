import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { CatalogFrame } from '../../components/admin/CatalogFrame';
import { EmptyView } from '../../components/common/EmptyView';
import { AdminPrizeRow } from '../../components/rewards/AdminPrizeRow';
import { useListAdminPrizesQuery, type Prize } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { joinDetails } from '../../utils/text';

export function AdminPrizesScreen() {
  const { t } = useTranslation('rewards');
  const navigation = useAppNavigation();
  const query = useListAdminPrizesQuery();
  return (
    <CatalogFrame<Prize>
      title={t('catalog.title')}
      searchPlaceholder={t('catalog.search')}
      createLabel={t('catalog.create')}
      onCreate={() => navigation.navigate('AdminPrizeForm')}
      query={query}
      isArchived={prize => !prize.active}
      getSearchText={prize => joinDetails(prize.title, prize.pickupBrewery?.name)}
      renderItem={prize => <AdminPrizeRow prize={prize} />}
      emptyView={
        <EmptyView
          icon={Gift}
          title={t('catalog.emptyTitle')}
          message={t('catalog.emptyMessage')}
        />
      }
    />
  );
}
