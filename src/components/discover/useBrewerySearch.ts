import { useMemo } from 'react';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useDealBreweryIds, useSavedBreweryIds } from '../../hooks/useBreweryIds';
import { useNow } from '../../hooks/useNow';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import type { Brewery } from '../../lib/api/generated/endpoints';
import { measureMeters, type Position } from '../../utils/distance';
import { getMinuteOfWeek, hasListedHours, isOpenAt } from '../../utils/openingHours';
import { createSearchMatcher, normalizeForSearch } from '../../utils/text';
import { millisecondsPerMinute } from '../../utils/timeZone';

export type FilterName = 'openNow' | 'notStamped' | 'hasDeal' | 'saved';

export interface SearchCriteria {
  text: string;
  filters: FilterName[];
}

export interface BreweryMatch {
  id: string;
  brewery: Brewery;
  /** Absent without an origin. */
  distanceMeters?: number;
}

/**
 * Returns the matches, nearest first, or in name order without `origin`. Each step is cached by
 * its own inputs, so a keystroke costs one pass over precomputed text.
 */
export function useBrewerySearch({ text, filters }: SearchCriteria, origin: Position | undefined) {
  const breweriesById = useBreweriesById();
  const stampsByBreweryId = useStampsByBreweryId();
  const dealBreweryIds = useDealBreweryIds();
  const savedBreweryIds = useSavedBreweryIds();
  const nowMs = useNow(millisecondsPerMinute);

  const entries = useMemo(
    () =>
      Array.from(breweriesById.values(), brewery => ({
        brewery,
        searchText: `${normalizeForSearch(brewery.name)} ${normalizeForSearch(brewery.city)}`,
      })),
    [breweriesById],
  );

  const sortedEntries = useMemo(
    () =>
      entries
        .map(({ brewery, searchText }) => ({
          id: brewery.id,
          brewery,
          searchText,
          distanceMeters: origin && measureMeters(origin, brewery),
        }))
        .sort((first, second) => (first.distanceMeters ?? 0) - (second.distanceMeters ?? 0)),
    [entries, origin],
  );

  return useMemo(() => {
    const matchesText = createSearchMatcher(text);
    let matches: BreweryMatch[] = sortedEntries.filter(entry => matchesText(entry.searchText));
    if (filters.includes('notStamped')) {
      matches = matches.filter(({ id }) => !stampsByBreweryId.has(id));
    }
    if (filters.includes('hasDeal')) {
      matches = matches.filter(({ id }) => dealBreweryIds.has(id));
    }
    if (filters.includes('saved')) {
      matches = matches.filter(({ id }) => savedBreweryIds.has(id));
    }
    if (!filters.includes('openNow')) {
      return { matches, unlistedHoursCount: 0 };
    }
    return {
      matches: matches.filter(({ brewery }) =>
        isOpenAt(brewery.hours, getMinuteOfWeek(nowMs, brewery.timeZone)),
      ),
      unlistedHoursCount: matches.filter(({ brewery }) => !hasListedHours(brewery.hours)).length,
    };
  }, [sortedEntries, text, filters, stampsByBreweryId, dealBreweryIds, savedBreweryIds, nowMs]);
}
