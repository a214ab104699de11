import type { SearchOrigin } from '../../hooks/useSearchOrigin';
import type { BreweryMatch, SearchCriteria } from './useBrewerySearch';

/** What List and Map both show. */
export interface SearchResultsProps {
  matches: BreweryMatch[];
  unlistedHoursCount: number;
  criteria: SearchCriteria;
  origin: SearchOrigin;
  onClearCriteria(): void;
}
