import Beer from 'lucide-react-native/icons/beer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListBreweriesQuery, type Brewery } from '../../lib/api/generated/endpoints';
import { formatDistance, measureMeters, type Position } from '../../utils/distance';
import { filterBySearch, joinDetails } from '../../utils/text';
import { EmptyView, NoMatchesView } from '../common/EmptyView';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { QueryList } from '../common/QueryList';
import { Sheet } from '../common/Sheet';
import { SearchField } from './SearchField';

interface BreweryPickerSheetProps {
  title: string;
  excludedIds?: string[];
  /** Sorts by distance from here instead of by name. */
  origin?: Position;
  onSelect(brewery: Brewery): void;
  onClose(): void;
}

/** Searches the active members. It closes when one is chosen. */
export function BreweryPickerSheet({
  title,
  excludedIds = [],
  origin,
  onSelect,
  onClose,
}: BreweryPickerSheetProps) {
  const { t } = useTranslation();
  const query = useListBreweriesQuery();
  const [searchText, setSearchText] = useState('');
  const candidates = (query.data?.items ?? []).filter(({ id }) => !excludedIds.includes(id));
  const matches = filterBySearch(candidates, searchText, ({ name, city }) => `${name} ${city}`)
    .map(brewery => ({
      id: brewery.id,
      brewery,
      meters: origin ? measureMeters(origin, brewery) : 0,
    }))
    .sort((first, second) => first.meters - second.meters);

  return (
    <Sheet title={title} layout="fixed" onClose={onClose}>
      <SearchField
        placeholder={t('breweryPicker.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryList
        query={query}
        items={matches}
        emptyView={
          searchText ? (
            <NoMatchesView onClear={() => setSearchText('')} />
          ) : (
            <EmptyView
              icon={Beer}
              title={t('breweryPicker.emptyTitle')}
              message={t('breweryPicker.empty')}
            />
          )
        }
        renderItem={({ brewery, meters }) => (
          <ListGroup>
            <ListRow
              leading={<IconTile id={brewery.id} photoUrl={brewery.photoUrl} size={40} />}
              title={brewery.name}
              description={joinDetails(brewery.city, origin && formatDistance(meters))}
              onPress={() => {
                onClose();
                onSelect(brewery);
              }}
            />
          </ListGroup>
        )}
      />
    </Sheet>
  );
}
