import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useHasTimedOut } from '../../hooks/useHasTimedOut';
import type { Brewery, CheckInRules } from '../../lib/api/generated/endpoints';
import { acknowledgeEntry, enqueueCheckIn } from '../../offline/checkInQueue';
import { isPending } from '../../offline/queueEntry';
import type { LocalPhoto } from '../../services/fileServices';
import type { PositionFix } from '../../services/locationServices';
import { useServices } from '../../services/ServicesContext';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useConfirm } from '../common/ConfirmProvider';
import { assessFix } from './assessFix';
import { useDisplayedEntry } from './useDisplayedEntry';

/** After this, the screen says that the check-in is queued while the request continues. */
const responseTimeoutMs = 3000;

/** Queues a check-in. `resultEntry` is set on the response, on its timeout, or at once offline. */
export function useCheckInSubmission(brewery: Brewery, rules: CheckInRules) {
  const { t } = useTranslation('checkIn');
  const { createUuid } = useServices();
  const dispatch = useAppDispatch();
  const askConfirmation = useConfirm();
  const ownerId = useCurrentUser().id;
  const isOffline = useAppSelector(selectIsOffline);
  const [checkInId, setCheckInId] = useState<string>();
  const [refusedCheckInId, setRefusedCheckInId] = useState<string>();
  const [wasSubmittedOffline, setWasSubmittedOffline] = useState(false);
  const entry = useDisplayedEntry(checkInId);
  const isAwaitingResponse = entry !== undefined && isPending(entry);
  const hasResponseTimedOut = useHasTimedOut(isAwaitingResponse, responseTimeoutMs);

  /** Online the server answers at once. Offline its refusal would come too late to act on. */
  async function confirmOfflineFix(fix: PositionFix): Promise<boolean> {
    const { status, measurements } = assessFix(fix, brewery, rules);
    if (!isOffline || status === 'inRange') {
      return true;
    }
    return askConfirmation({
      title: t(`warning.${status}.title`),
      message: t(`warning.${status}.message`, measurements),
      confirmLabel: t('warning.confirm'),
      cancelLabel: t('warning.cancel'),
    });
  }

  async function submitCheckIn(fix: PositionFix, note: string, photo: LocalPhoto | undefined) {
    if (!(await confirmOfflineFix(fix))) {
      return;
    }
    const id = createUuid();
    const { maxQueueHours } = rules;
    setCheckInId(id);
    setWasSubmittedOffline(isOffline);
    await dispatch(enqueueCheckIn({ id, ownerId, brewery, fix, note, photo, maxQueueHours }));
    if (refusedCheckInId) {
      await dispatch(acknowledgeEntry(refusedCheckInId));
    }
  }

  /** Returns to the form. The refusal stays in Passport until a new check-in replaces it. */
  function resetSubmission() {
    setRefusedCheckInId(checkInId);
    setCheckInId(undefined);
  }

  return {
    submitCheckIn,
    resetSubmission,
    isSubmitted: checkInId !== undefined,
    resultEntry:
      !isAwaitingResponse || hasResponseTimedOut || wasSubmittedOffline ? entry : undefined,
  };
}
