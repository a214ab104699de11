import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import { useGetPassportQuery, type CheckInOutcome } from '../../lib/api/generated/endpoints';
import { acknowledgeEntry } from '../../offline/checkInQueue';
import type { QueueEntry } from '../../offline/queueEntry';
import { selectIsForeground } from '../../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { StampDisc } from '../artwork/StampDisc';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ScreenFrame } from '../common/ScreenFrame';
import { ShareCheckInSheet } from '../passport/ShareCheckInSheet';
import { AwardSummary } from './AwardSummary';
import { CloseResultButton } from './CloseResultButton';
import { ResultLayout } from './ResultLayout';
import { StampLanding } from './StampLanding';

const maxStampSize = 248;
const minStampSize = 132;
/** What the text, one award and the buttons need. The stamp takes the remaining height. */
const reservedHeight = 500;

export function AcceptedResult({ entry, outcome }: { entry: QueueEntry; outcome: CheckInOutcome }) {
  const { t } = useTranslation('checkIn');
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const breweryCount = useGetPassportQuery().data?.breweryCount;
  const { id, brewery } = entry;
  const { checkIn, stampCount } = outcome;
  const stamp = useStampsByBreweryId().get(brewery.id);
  const [isSharing, setIsSharing] = useState(false);
  const availableHeight = useWindowDimensions().height - reservedHeight;
  const size = Math.min(maxStampSize, Math.max(minStampSize, availableHeight));

  useEffect(() => {
    if (isForeground) {
      dispatch(acknowledgeEntry(id));
    }
  }, [dispatch, id, isForeground]);

  const stampDisc = (
    <StampDisc
      breweryId={brewery.id}
      name={brewery.name}
      city={brewery.city}
      stampedAt={stamp?.stampedAt ?? checkIn.capturedAt}
      timeZone={stamp?.timeZone}
      size={size}
    />
  );
  const summary = checkIn.isNewStamp
    ? {
        artwork: <StampLanding size={size}>{stampDisc}</StampLanding>,
        title: t('accepted.stampTitle'),
        message: breweryCount
          ? t('accepted.stampMessage', { stampCount, breweryCount })
          : brewery.city,
      }
    : {
        artwork: stampDisc,
        title: t('accepted.repeatTitle'),
        message: t('accepted.repeatMessage'),
      };

  return (
    <ScreenFrame
      variant="brand"
      footer={
        <>
          <Button label={t('accepted.share')} icon={Share2} onPress={() => setIsSharing(true)} />
          <CloseResultButton variant="outline" />
        </>
      }
    >
      <ResultLayout {...summary}>
        <AwardSummary outcome={outcome} name={brewery.name} />
        {entry.isNoteDropped && <Banner message={t('accepted.noteDropped')} />}
      </ResultLayout>
      {isSharing && (
        <ShareCheckInSheet
          checkIn={checkIn}
          brewery={brewery}
          onClose={() => setIsSharing(false)}
        />
      )}
    </ScreenFrame>
  );
}
