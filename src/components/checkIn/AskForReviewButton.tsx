import { useTranslation } from 'react-i18next';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import { useListStampReviewsQuery } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { toRecordedFix, type QueueEntry } from '../../offline/queueEntry';
import { Button } from '../common/Button';

interface AskForReviewButtonProps {
  breweryId: string;
  /** Without a refused entry, the request is for the present moment and has no position. */
  refusedEntry?: QueueEntry;
}

/** Renders nothing when the user has the stamp or has already asked for it. */
export function AskForReviewButton({ breweryId, refusedEntry }: AskForReviewButtonProps) {
  const { t } = useTranslation('checkIn');
  const navigation = useAppNavigation();
  const hasStamp = useStampsByBreweryId().has(breweryId);
  const waitingReviews = useListStampReviewsQuery().data?.items ?? [];
  if (hasStamp || waitingReviews.some(review => review.breweryId === breweryId)) {
    return null;
  }

  function openRequestForm() {
    navigation.navigate('RequestStampReview', {
      breweryId,
      capturedAt: refusedEntry?.capturedAt ?? new Date().toISOString(),
      fix: refusedEntry && toRecordedFix(refusedEntry.fix),
    });
  }

  return <Button label={t('askForReview')} variant="text" size="small" onPress={openRequestForm} />;
}
