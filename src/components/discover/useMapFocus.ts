import { useState } from 'react';
import { getBoundsOf, type MapBounds } from '../../utils/mapBounds';
import type { SearchResultsProps } from './searchResultsProps';

const nearestMatchCount = 8;
/** Farther from every match, the origin is left out: the breweries would shrink to one pin. */
const maxOriginDistanceMeters = 200_000;

function getResultBounds({ matches, criteria, origin }: SearchResultsProps): MapBounds {
  if (!origin.position || criteria.text.trim()) {
    return getBoundsOf(matches.map(match => match.brewery));
  }
  const positions = matches.slice(0, nearestMatchCount).map(match => match.brewery);
  const isOriginNearby = (matches[0]?.distanceMeters ?? Infinity) <= maxOriginDistanceMeters;
  return getBoundsOf(isOriginNearby ? [origin.position, ...positions] : positions);
}

/** Fits the results after each change of the search, but not when the device moves or data refreshes. */
export function useMapFocus(results: SearchResultsProps) {
  const { criteria, origin } = results;
  const searchKey = JSON.stringify([criteria, origin.locality, origin.position !== undefined]);
  const [focus, setFocus] = useState(() => ({ searchKey, bounds: getResultBounds(results) }));

  function fitBounds(bounds: MapBounds) {
    setFocus({ searchKey, bounds });
  }

  function fitResults() {
    fitBounds(getResultBounds(results));
  }

  if (focus.searchKey !== searchKey) {
    fitResults();
  }
  return { focusBounds: focus.bounds, fitBounds, fitResults };
}
