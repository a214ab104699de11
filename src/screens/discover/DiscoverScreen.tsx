import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/common/Layout';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { BreweryList } from '../../components/discover/BreweryList';
import { BreweryMap } from '../../components/discover/BreweryMap';
import { DiscoverActions, type ViewName } from '../../components/discover/DiscoverActions';
import { SearchControls } from '../../components/discover/SearchControls';
import { useBrewerySearch, type SearchCriteria } from '../../components/discover/useBrewerySearch';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useListBreweriesQuery } from '../../lib/api/generated/endpoints';

const emptyCriteria: SearchCriteria = { text: '', filters: [] };

export function DiscoverScreen() {
  const { t } = useTranslation();
  const query = useListBreweriesQuery();
  const origin = useSearchOrigin();
  const [view, setView] = useState<ViewName>('list');
  const [criteria, setCriteria] = useState(emptyCriteria);
  const results = {
    ...useBrewerySearch(criteria, origin.position),
    criteria,
    origin,
    onClearCriteria: () => setCriteria(emptyCriteria),
  };
  const actions = useMemo(() => <DiscoverActions view={view} onViewChange={setView} />, [view]);
  // The list also shows the loading, error and empty states of the map.
  const showsMap = view === 'map' && Boolean(query.data?.items.length);

  return (
    <ScreenFrame title={t('tabs.Discover')} leading="none" layout="fixed" actions={actions}>
      <Column fill gap="sm">
        <SearchControls criteria={criteria} origin={origin} onChange={setCriteria} />
        {showsMap ? <BreweryMap {...results} /> : <BreweryList query={query} {...results} />}
      </Column>
    </ScreenFrame>
  );
}
