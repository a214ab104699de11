import Beer from 'lucide-react-native/icons/beer';
import { useTranslation } from 'react-i18next';
import { CatalogFrame } from '../../components/admin/CatalogFrame';
import { CatalogRow, catalogThumbnailSize } from '../../components/admin/CatalogRow';
import { EmptyView } from '../../components/common/EmptyView';
import { IconTile } from '../../components/common/IconTile';
import { Tag } from '../../components/common/Tag';
import { useListAdminBreweriesQuery, type Brewery } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { joinDetails } from '../../utils/text';

export function AdminBreweriesScreen() {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const query = useListAdminBreweriesQuery();
  return (
    <CatalogFrame<Brewery>
      title={t('sections.AdminBreweries')}
      searchPlaceholder={t('breweries.search')}
      createLabel={t('breweries.create')}
      onCreate={() => navigation.navigate('AdminBreweryForm')}
      query={query}
      isArchived={brewery => brewery.archived}
      getSearchText={({ name, city, zip }) => joinDetails(name, city, zip)}
      renderItem={brewery => (
        <CatalogRow
          thumbnail={
            <IconTile id={brewery.id} photoUrl={brewery.photoUrl} size={catalogThumbnailSize} />
          }
          title={brewery.name}
          description={joinDetails(brewery.city, brewery.region)}
          onPress={() => navigation.navigate('AdminBreweryForm', { breweryId: brewery.id })}
        >
          {!brewery.isMember && <Tag tone="neutral" label={t('breweries.notMember')} />}
        </CatalogRow>
      )}
      emptyView={
        <EmptyView
          icon={Beer}
          title={t('breweries.emptyTitle')}
          message={t('breweries.emptyMessage')}
          action={{
            label: t('setup.import'),
            variant: 'outline',
            onPress: () => navigation.navigate('AdminImport'),
          }}
        />
      }
    />
  );
}
