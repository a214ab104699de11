import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { constraints } from '../../lib/api/generated/constraints';
import type { EventKind, Region } from '../../lib/api/generated/endpoints';
import { Chip, ChipRow } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';

export interface EventFilter {
  kind: EventKind | 'all';
  region: Region | 'all';
}

interface EventFilterChipsProps {
  filter: EventFilter;
  onChange(filter: EventFilter): void;
}

const kinds = ['all', ...constraints.EventKind.enum] as const;
const regions = ['all', ...constraints.Region.enum] as const;

export function EventFilterChips({ filter, onChange }: EventFilterChipsProps) {
  const { t } = useTranslation('events');
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);
  const getRegionLabel = (region: EventFilter['region']) =>
    region === 'all' ? t('filters.allRegions') : region;
  return (
    <>
      <ChipRow>
        {kinds.map(kind => (
          <Chip
            key={kind}
            kind="radio"
            label={t(`filters.${kind}`)}
            isSelected={filter.kind === kind}
            onPress={() => onChange({ ...filter, kind })}
          />
        ))}
        <Chip
          kind="menu"
          label={getRegionLabel(filter.region)}
          isSelected={filter.region !== 'all'}
          onPress={() => setIsRegionSheetOpen(true)}
        />
      </ChipRow>
      {isRegionSheetOpen && (
        <OptionSheet
          title={t('filters.region')}
          options={regions.map(region => ({ value: region, label: getRegionLabel(region) }))}
          value={filter.region}
          onChange={region => onChange({ ...filter, region })}
          onClose={() => setIsRegionSheetOpen(false)}
        />
      )}
    </>
  );
}
