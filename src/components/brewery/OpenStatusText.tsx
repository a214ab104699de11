import { useNow } from '../../hooks/useNow';
import type { ColorName } from '../../styles/colors';
import type { OpenStatus } from '../../utils/openingHours';
import { describeOpenStatus, type BreweryHours } from '../../utils/openingHoursFormat';
import { millisecondsPerMinute } from '../../utils/timeZone';
import { AppText } from '../common/AppText';
import { layoutStyles } from '../common/Layout';

const labelColors: Record<Exclude<OpenStatus['kind'], 'unknown'>, ColorName> = {
  open: 'success',
  alwaysOpen: 'success',
  closingSoon: 'pointsText',
  closed: 'danger',
  alwaysClosed: 'danger',
};

const sizes = {
  small: { variant: 'caption', labelVariant: 'captionStrong', color: 'textMuted' },
  regular: { variant: 'bodySmall', labelVariant: 'label', color: 'text' },
} as const;

interface OpenStatusTextProps {
  brewery: BreweryHours;
  size?: keyof typeof sizes;
}

/** Reads "Open until 10 PM", "Closed · opens Fri 4 PM" or "Hours not listed". */
export function OpenStatusText({ brewery, size = 'small' }: OpenStatusTextProps) {
  const { kind, label, suffix } = describeOpenStatus(brewery, useNow(millisecondsPerMinute));
  const { variant, labelVariant, color } = sizes[size];
  return (
    <AppText variant={variant} color={color} style={layoutStyles.shrink}>
      {kind === 'unknown' ? (
        label
      ) : (
        <AppText variant={labelVariant} color={labelColors[kind]}>
          {label}
        </AppText>
      )}
      {suffix}
    </AppText>
  );
}
