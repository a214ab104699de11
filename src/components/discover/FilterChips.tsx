import { memo, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/appNavigation';
import { Chip, ChipRow } from '../common/Chip';
import type { FilterName } from './useBrewerySearch';

interface FilterChipsProps {
  filters: FilterName[];
  onChange: Dispatch<SetStateAction<FilterName[]>>;
}

/** Each part is memoized, so a press renders one chip and a keystroke renders none. */
export const FilterChips = memo(({ filters, onChange }: FilterChipsProps) => {
  function renderFilterChip(name: FilterName) {
    return <FilterChip name={name} isSelected={filters.includes(name)} onChange={onChange} />;
  }

  return (
    <ChipRow>
      {renderFilterChip('openNow')}
      {renderFilterChip('notStamped')}
      {renderFilterChip('hasDeal')}
      <TripChip />
      {renderFilterChip('saved')}
    </ChipRow>
  );
});

interface FilterChipProps extends Pick<FilterChipsProps, 'onChange'> {
  name: FilterName;
  isSelected: boolean;
}

const FilterChip = memo(({ name, isSelected, onChange }: FilterChipProps) => {
  const { t } = useTranslation('discover');

  function toggleFilter(filters: FilterName[]) {
    return filters.includes(name) ? filters.filter(other => other !== name) : [...filters, name];
  }

  return (
    <Chip
      label={t(`filters.${name}`)}
      isSelected={isSelected}
      onPress={() => onChange(toggleFilter)}
    />
  );
});

const TripChip = memo(() => {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  return <Chip kind="action" label={t('trip.title')} onPress={() => navigation.navigate('Trip')} />;
});
