import TagIcon from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { CatalogFrame } from '../../components/admin/CatalogFrame';
import { EmptyView } from '../../components/common/EmptyView';
import { AdminDealRow } from '../../components/deals/AdminDealRow';
import { useListAdminDealsQuery } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';

export function AdminDealsScreen() {
  const { t } = useTranslation('deals');
  const navigation = useAppNavigation();
  const query = useListAdminDealsQuery();
  return (
    <CatalogFrame
      title={t('title')}
      searchPlaceholder={t('admin.search')}
      createLabel={t('admin.create')}
      onCreate={() => navigation.navigate('AdminDealForm')}
      query={query}
      isArchived={deal => deal.archived}
      getSearchText={deal => `${deal.title} ${deal.breweryName}`}
      renderItem={deal => (
        <AdminDealRow deal={deal} onPress={() => navigation.navigate('AdminDealForm', { deal })} />
      )}
      emptyView={
        <EmptyView
          icon={TagIcon}
          tone="points"
          title={t('admin.emptyTitle')}
          message={t('admin.emptyMessage')}
        />
      }
    />
  );
}
