import type { FlashListRef } from '@shopify/flash-list';
import Beer from 'lucide-react-native/icons/beer';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedBreweryIds } from '../../hooks/useBreweryIds';
import type { BreweryDirectory } from '../../lib/api/generated/endpoints';
import { BreweryRow } from '../brewery/BreweryRow';
import { EmptyView } from '../common/EmptyView';
import { OfflineBanner } from '../common/OfflineBanner';
import type { QueryState } from '../common/QueryBoundary';
import { QueryList } from '../common/QueryList';
import { LocationPrompt } from './LocationPrompt';
import { NearbyCheckIns } from './NearbyCheckIns';
import type { SearchResultsProps } from './searchResultsProps';
import { SortSummary } from './SortSummary';
import { UnlistedHoursBanner } from './UnlistedHoursBanner';
import type { BreweryMatch } from './useBrewerySearch';

interface BreweryListProps extends SearchResultsProps {
  query: QueryState<BreweryDirectory>;
}

/** Each keystroke renders every mounted row, so few are kept off screen. */
const drawDistancePixels = 100;

function renderMatch({ brewery, distanceMeters }: BreweryMatch) {
  return <BreweryRow brewery={brewery} distanceMeters={distanceMeters} />;
}

export function BreweryList(props: BreweryListProps) {
  const { query, matches, unlistedHoursCount, criteria, origin } = props;
  const hasSearchText = criteria.text !== '';
  const listRef = useRef<FlashListRef<BreweryMatch>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria, origin.locality]);

  return (
    <QueryList
      ref={listRef}
      query={query}
      items={matches}
      renderItem={renderMatch}
      drawDistance={drawDistancePixels}
      emptyView={<EmptyResults {...props} />}
      header={
        query.data && (
          <>
            <OfflineBanner />
            {origin.fix && (
              <NearbyCheckIns
                directory={query.data}
                position={origin.fix}
                isHidden={hasSearchText}
              />
            )}
            {!hasSearchText && <LocationPrompt origin={origin} />}
            <UnlistedHoursBanner count={unlistedHoursCount} />
            {matches.length > 0 && <SortSummary origin={origin} matchCount={matches.length} />}
          </>
        )
      }
    />
  );
}

function EmptyResults({ query, criteria, onClearCriteria }: BreweryListProps) {
  const { t } = useTranslation('discover');
  const hasNoSaved = useSavedBreweryIds().size === 0;
  if (query.data?.items.length === 0) {
    return (
      <EmptyView
        icon={Beer}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.refresh'), variant: 'outline', onPress: query.refetch }}
      />
    );
  }
  const reason = hasNoSaved && criteria.filters.includes('saved') ? 'noSaved' : 'noMatches';
  return (
    <EmptyView
      icon={reason === 'noSaved' ? Heart : SearchX}
      title={t(`${reason}.title`)}
      message={t(`${reason}.message`)}
      action={{ label: t('noMatches.clear'), variant: 'outline', onPress: onClearCriteria }}
    />
  );
}
