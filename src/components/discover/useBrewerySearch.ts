import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useDealBreweryIds, useSavedBreweryIds } from '../../hooks/useBreweryIds';
import { useNow } from '../../hooks/useNow';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import type { Brewery, TimeZone } from '../../lib/api/generated/endpoints';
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
        hasHours: hasListedHours(brewery.hours),
      })),
    [breweriesById],
  );

  const sortedEntries = useMemo(
    () =>
      entries
        .map(({ brewery, searchText, hasHours }) => ({
          id: brewery.id,
          brewery,
          searchText,
          hasHours,
          distanceMeters: origin && measureMeters(origin, brewery),
        }))
        .sort((first, second) => (first.distanceMeters ?? 0) - (second.distanceMeters ?? 0)),
    [entries, origin],
  );

  const filterResult = useMemo(() => {
    let candidates = sortedEntries;
    if (filters.includes('notStamped')) {
      candidates = candidates.filter(({ id }) => !stampsByBreweryId.has(id));
    }
    if (filters.includes('hasDeal')) {
      candidates = candidates.filter(({ id }) => dealBreweryIds.has(id));
    }
    if (filters.includes('saved')) {
      candidates = candidates.filter(({ id }) => savedBreweryIds.has(id));
    }
    if (!filters.includes('openNow')) {
      return { candidates, withoutHours: [] };
    }
    // Memoized, so that the conversion runs once per time zone instead of once per brewery.
    const getLocalMinute = weakMapMemoize((zone: TimeZone) => getMinuteOfWeek(nowMs, zone));
    return {
      candidates: candidates.filter(({ brewery }) =>
        isOpenAt(brewery.hours, getLocalMinute(brewery.timeZone)),
      ),
      withoutHours: candidates.filter(({ hasHours }) => !hasHours),
    };
  }, [sortedEntries, filters, stampsByBreweryId, dealBreweryIds, savedBreweryIds, nowMs]);

  return useMemo(() => {
    const matchesText = createSearchMatcher(text);
    const isMatch = ({ searchText }: { searchText: string }) => matchesText(searchText);
    const matches: BreweryMatch[] = filterResult.candidates.filter(isMatch);
    return { matches, unlistedHoursCount: filterResult.withoutHours.filter(isMatch).length };
  }, [filterResult, text]);
}
