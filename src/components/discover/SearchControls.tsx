import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchOrigin } from '../../hooks/useSearchOrigin';
import { spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, layoutStyles, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { useFieldStyles } from '../form/FieldFrame';
import { SearchField } from '../form/SearchField';
import { FilterChips } from './FilterChips';
import { LocalityPickerSheet } from './LocalityPickerSheet';
import type { FilterName, SearchCriteria } from './useBrewerySearch';
import { useNearMeAction } from './useNearMeAction';

interface SearchControlsProps {
  criteria: SearchCriteria;
  origin: SearchOrigin;
  onTextChange(text: string): void;
  onFiltersChange: Dispatch<SetStateAction<FilterName[]>>;
}

/** The search box, city or ZIP field and filters that List and Map share. */
export function SearchControls({
  criteria,
  origin,
  onTextChange,
  onFiltersChange,
}: SearchControlsProps) {
  const { t } = useTranslation('discover');
  return (
    <Column gap="sm">
      <Row align="stretch">
        <SearchField
          placeholder={t('search')}
          value={criteria.text}
          onChangeText={onTextChange}
          style={layoutStyles.fill}
        />
        <OriginField origin={origin} />
      </Row>
      <FilterChips filters={criteria.filters} onChange={onFiltersChange} />
    </Column>
  );
}

const OriginField = memo(({ origin }: { origin: SearchOrigin }) => {
  const { t } = useTranslation(['discover', 'common']);
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const selectNearMe = useNearMeAction(origin);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('locality.label');
  const value = origin.locality?.name;
  return (
    <>
      <Touchable
        aria-label={value ? t('common:fieldValue', { label, value }) : label}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, styles.originBox]}
      >
        <Icon icon={MapPin} size={18} color={value ? 'primary' : 'textMuted'} />
        <AppText
          variant="bodySmall"
          color={value ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={layoutStyles.shrink}
        >
          {value ?? label}
        </AppText>
      </Touchable>
      {isOpen && (
        <LocalityPickerSheet
          title={t('locality.title')}
          deviceOption={{ label: t('nearMe'), onSelect: selectNearMe }}
          onSelect={origin.selectLocality}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});

const useStyles = defineStyles(({ colors }) => ({
  originBox: {
    maxWidth: '40%',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.sm,
    borderColor: colors.border,
  },
}));
