import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { CatalogFrame } from '../../components/admin/CatalogFrame';
import { CatalogRow, catalogThumbnailSize } from '../../components/admin/CatalogRow';
import { BadgeArtwork } from '../../components/artwork/BadgeArtwork';
import { EmptyView } from '../../components/common/EmptyView';
import { useListAdminBadgesQuery, type Badge } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';

export function AdminBadgesScreen() {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const query = useListAdminBadgesQuery();
  return (
    <CatalogFrame<Badge>
      title={t('sections.AdminBadges')}
      searchPlaceholder={t('badges.search')}
      createLabel={t('badges.create')}
      onCreate={() => navigation.navigate('AdminBadgeForm')}
      query={query}
      isArchived={badge => badge.archived}
      getSearchText={badge => badge.name}
      renderItem={badge => (
        <CatalogRow
          thumbnail={<BadgeArtwork badge={badge} size={catalogThumbnailSize} />}
          title={badge.name}
          description={t('badges.stamps', { count: badge.threshold })}
          onPress={() => navigation.navigate('AdminBadgeForm', { badgeId: badge.id })}
        />
      )}
      emptyView={
        <EmptyView icon={Award} title={t('badges.emptyTitle')} message={t('badges.emptyMessage')} />
      }
    />
  );
}
