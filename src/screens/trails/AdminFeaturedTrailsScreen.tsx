import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyView, NoMatchesView } from '../../components/common/EmptyView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryList } from '../../components/common/QueryList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Tag } from '../../components/common/Tag';
import { SearchField } from '../../components/form/SearchField';
import { TrailArtwork } from '../../components/trails/TrailArtwork';
import { TrailTile } from '../../components/trails/TrailTile';
import { useTrails } from '../../hooks/useTrails';
import { useAppNavigation } from '../../navigation/appNavigation';
import { filterBySearch } from '../../utils/text';

export function AdminFeaturedTrailsScreen() {
  const { t } = useTranslation('trails');
  const navigation = useAppNavigation();
  const query = useTrails('admin');
  const [searchText, setSearchText] = useState('');
  return (
    <ScreenFrame
      title={t('featured.title')}
      layout="fixed"
      footer={
        <Button
          label={t('new.admin')}
          icon={Plus}
          onPress={() => navigation.navigate('AdminNewFeaturedTrail')}
        />
      }
    >
      {query.data && <OfflineBanner />}
      <SearchField
        placeholder={t('admin.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryList
        query={query}
        items={filterBySearch(query.data ?? [], searchText, trail => trail.name)}
        renderItem={trail => (
          <TrailTile
            trail={trail}
            status={
              <Tag
                label={t(trail.isPublished ? 'admin.published' : 'admin.draft')}
                tone={trail.isPublished ? 'success' : 'neutral'}
              />
            }
            onPress={() => navigation.navigate('AdminFeaturedTrail', { trailId: trail.id })}
          />
        )}
        emptyView={
          searchText ? (
            <NoMatchesView onClear={() => setSearchText('')} />
          ) : (
            <EmptyView
              artwork={<TrailArtwork />}
              title={t('admin.emptyTitle')}
              message={t('admin.emptyMessage')}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
