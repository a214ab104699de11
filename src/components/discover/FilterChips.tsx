import { memo, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/appNavigation';
import { Chip, ChipRow } from '../common/Chip';
import type { FilterName, SearchCriteria } from './useBrewerySearch';

interface FilterChipsProps {
  filters: FilterName[];
  onChange: Dispatch<SetStateAction<SearchCriteria>>;
}

/** Memoized, so that a keystroke does not render the chips. */
export const FilterChips = memo(({ filters, onChange }: FilterChipsProps) => {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();

  function renderFilterChip(name: FilterName) {
    const isSelected = filters.includes(name);
    const toggledFilters = isSelected
      ? filters.filter(other => other !== name)
      : [...filters, name];
    return (
      <Chip
        label={t(`filters.${name}`)}
        isSelected={isSelected}
        onPress={() => onChange(criteria => ({ ...criteria, filters: toggledFilters }))}
      />
    );
  }

  return (
    <ChipRow>
      {renderFilterChip('openNow')}
      {renderFilterChip('notStamped')}
      {renderFilterChip('hasDeal')}
      <Chip kind="action" label={t('trip.title')} onPress={() => navigation.navigate('Trip')} />
      {renderFilterChip('saved')}
    </ChipRow>
  );
});
