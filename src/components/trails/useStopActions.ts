import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useTrailEdits } from '../../hooks/useTrailEdits';
import type { Brewery, Trail, TrailStop } from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';
import type { EditableTrailList } from '../../store/trailEditsSlice';
import { formatDistance } from '../../utils/distance';
import { measureRouteMeters, moveItem, shortenRoute } from '../../utils/route';
import { insertStop, omitStop, restoreStopOrder, toTrailStop } from '../../utils/trailStops';
import { useToast } from '../common/ToastProvider';

/** The editor's actions on the stops of `trail`, with their feedback. */
export function useStopActions(list: EditableTrailList, trail: Trail) {
  const { t } = useTranslation('trails');
  const { haptics } = useServices();
  const { editStops } = useTrailEdits(list);
  const showToast = useToast();

  function offerUndo(message: string, revertStops: (stops: TrailStop[]) => TrailStop[]) {
    const action = { label: t('edit.undo'), onPress: () => editStops(trail.id, revertStops) };
    showToast({ message, action });
  }

  function addStop(brewery: Brewery) {
    editStops(trail.id, stops => insertStop(stops, toTrailStop(brewery)));
    showToast({ message: t('edit.added', { name: brewery.name, number: trail.stops.length + 1 }) });
  }

  function removeStop(index: number) {
    const stop = trail.stops[index];
    editStops(trail.id, stops => omitStop(stops, stop.breweryId));
    offerUndo(t('edit.removed', { name: stop.name }), stops => insertStop(stops, stop, index));
  }

  function moveStop(fromIndex: number, toIndex: number) {
    const stop = trail.stops[fromIndex];
    editStops(trail.id, stops => moveItem(stops, fromIndex, toIndex));
    haptics.playFeedback('selection');
    AccessibilityInfo.announceForAccessibility(
      t('edit.moved', { name: stop.name, number: toIndex + 1 }),
    );
  }

  function shortenTrail() {
    const shortenedStops = shortenRoute(trail.stops);
    const savedMeters = measureRouteMeters(trail.stops) - measureRouteMeters(shortenedStops);
    if (savedMeters === 0) {
      showToast({ message: t('edit.alreadyShort') });
      return;
    }
    editStops(trail.id, () => shortenedStops);
    offerUndo(t('edit.shortened', { distance: formatDistance(savedMeters) }), stops =>
      restoreStopOrder(stops, trail.stops),
    );
  }

  return { addStop, removeStop, moveStop, shortenTrail };
}
