import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/appNavigation';
import { acknowledgeEntry } from '../../offline/checkInQueue';
import type { CheckInRefusal, QueueEntry } from '../../offline/queueEntry';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { formatDateTime } from '../../utils/dateFormat';
import { formatDistance } from '../../utils/distance';
import { IconSeal } from '../artwork/IconSeal';
import { Button } from '../common/Button';
import { ScreenFrame } from '../common/ScreenFrame';
import { AskForReviewButton } from './AskForReviewButton';
import { CloseResultButton } from './CloseResultButton';
import { ResultLayout } from './ResultLayout';

const presentationByCode = {
  distance_exceeded: { icon: Footprints, tone: 'points', canRetry: true },
  low_accuracy: { icon: SatelliteDish, tone: 'points', canRetry: true },
  already_checked_in: { icon: CalendarCheck, tone: 'primary', canRetry: false },
  check_in_expired: { icon: Hourglass, tone: 'danger', canRetry: false },
  brewery_unavailable: { icon: DoorClosed, tone: 'points', canRetry: false },
  validation_failed: { icon: CircleAlert, tone: 'danger', canRetry: true },
} as const;

const reviewableCodes = ['distance_exceeded', 'low_accuracy', 'check_in_expired'];

interface RefusedResultProps {
  entry: QueueEntry;
  refusal: CheckInRefusal;
  onRetry(): void;
}

export function RefusedResult({ entry, refusal, onRetry }: RefusedResultProps) {
  const { t } = useTranslation('checkIn');
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { icon, tone, canRetry } = presentationByCode[refusal.code];
  useEffect(() => {
    haptics.playFeedback('error');
  }, [haptics]);

  function dismissRefusal() {
    dispatch(acknowledgeEntry(entry.id));
    navigation.goBack();
  }

  // With `already_checked_in` nothing was lost, so there is nothing to keep in Passport.
  const footer =
    refusal.code === 'already_checked_in' ? (
      <Button label={t('refused.acknowledge')} onPress={dismissRefusal} />
    ) : (
      <>
        {canRetry && <Button label={t('tryAgain')} onPress={onRetry} />}
        <CloseResultButton variant={canRetry ? 'outline' : 'filled'} />
      </>
    );
  return (
    <ScreenFrame footer={footer}>
      <ResultLayout
        artwork={<IconSeal icon={icon} tone={tone} size={148} />}
        title={refusal.message}
        message={t(`refused.${refusal.code}`, {
          name: entry.brewery.name,
          distance: formatDistance(refusal.distanceM ?? 0),
          accuracy: formatDistance(entry.fix.accuracyM),
          time: refusal.nextCheckInAt && formatDateTime(refusal.nextCheckInAt),
        })}
      >
        {reviewableCodes.includes(refusal.code) && (
          <AskForReviewButton breweryId={entry.brewery.id} refusedEntry={entry} />
        )}
      </ResultLayout>
    </ScreenFrame>
  );
}
