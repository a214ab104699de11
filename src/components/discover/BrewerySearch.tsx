import { useMemo, useState } from 'react';
import type { SearchOrigin } from '../../hooks/useSearchOrigin';
import { useListBreweriesQuery } from '../../lib/api/generated/endpoints';
import { Column } from '../common/Layout';
import { BreweryList } from './BreweryList';
import { BreweryMap } from './BreweryMap';
import type { ViewName } from './DiscoverActions';
import { SearchControls } from './SearchControls';
import { useBrewerySearch, type FilterName } from './useBrewerySearch';

/** Owns the search criteria, so that a keystroke renders only the controls and the results. */
export function BrewerySearch({ view, origin }: { view: ViewName; origin: SearchOrigin }) {
  const query = useListBreweriesQuery();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<FilterName[]>([]);
  const criteria = useMemo(() => ({ text, filters }), [text, filters]);

  function clearCriteria() {
    setText('');
    setFilters([]);
  }

  const results = {
    ...useBrewerySearch(criteria, origin.position),
    criteria,
    origin,
    onClearCriteria: clearCriteria,
  };
  // The list also shows the loading, error and empty states of the map.
  const showsMap = view === 'map' && Boolean(query.data?.items.length);

  return (
    <Column fill gap="sm">
      <SearchControls
        criteria={criteria}
        origin={origin}
        onTextChange={setText}
        onFiltersChange={setFilters}
      />
      {showsMap ? <BreweryMap {...results} /> : <BreweryList query={query} {...results} />}
    </Column>
  );
}
