import Beer from 'lucide-react-native/icons/beer';
import { useTranslation } from 'react-i18next';
import { CatalogFrame } from '../../components/admin/CatalogFrame';
import { EmptyView } from '../../components/common/EmptyView';
import { IconTile } from '../../components/common/IconTile';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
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
        <ListGroup>
          <ListRow
            leading={<IconTile id={brewery.id} photoUrl={brewery.photoUrl} size={48} />}
            title={brewery.name}
            description={joinDetails(
              brewery.city,
              brewery.isMember ? brewery.region : t('breweries.notMember'),
            )}
            onPress={() => navigation.navigate('AdminBreweryForm', { breweryId: brewery.id })}
          />
        </ListGroup>
      )}
      emptyView={
        <EmptyView
          icon={Beer}
          title={t('breweries.emptyTitle')}
          message={t('breweries.emptyMessage')}
          action={{
            label: t('firstSteps.import'),
            variant: 'outline',
            onPress: () => navigation.navigate('AdminImport'),
          }}
        />
      }
    />
  );
}
