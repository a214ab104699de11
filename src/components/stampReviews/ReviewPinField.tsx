import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCheckInRules } from '../../hooks/useCheckInRules';
import {
  useUpdateBreweryMutation,
  type Brewery,
  type RecordedFix,
} from '../../lib/api/generated/endpoints';
import type { MapPin } from '../../services/nativeViews';
import type { Position } from '../../utils/distance';
import { useToast } from '../common/ToastProvider';
import { PinField } from '../map/PinField';

/** Shows the recorded position against the brewery's pin, and saves the pin when it is moved. */
export function ReviewPinField({ brewery, fix }: { brewery: Brewery; fix?: RecordedFix }) {
  const { t } = useTranslation('stampReviews');
  const showToast = useToast();
  const radiusMeters = useCheckInRules()?.maxDistanceM;
  const [updateBrewery] = useUpdateBreweryMutation();
  const recordedPins: MapPin[] = fix
    ? [
        {
          id: 'recorded-position',
          position: fix,
          kind: 'visitor',
          accessibilityLabel: t('pin.recordedPosition'),
        },
      ]
    : [];

  const [savePin] = useAsyncAction(async ({ lat, lng }: Position) => {
    await updateBrewery({ id: brewery.id, body: { lat, lng } }).unwrap();
    showToast({ message: t('pin.saved') });
  });

  return (
    <PinField
      label={t('pin.label')}
      hint={fix && t('pin.hint')}
      value={brewery}
      onChange={savePin}
      radiusMeters={radiusMeters}
      extraPins={recordedPins}
    />
  );
}
