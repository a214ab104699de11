import { CheckInResult } from '../../components/checkIn/CheckInResult';
import { useDisplayedEntry } from '../../components/checkIn/useDisplayedEntry';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';

/** Shows a queue entry after its form has closed. The entry is missing only for a deleted account. */
export function CheckInResultScreen({ route }: RouteProps<'CheckInResult'>) {
  const navigation = useAppNavigation();
  const entry = useDisplayedEntry(route.params.checkInId);
  if (!entry) {
    return null;
  }
  return (
    <CheckInResult
      key={entry.id}
      entry={entry}
      onRetry={() => navigation.replace('CheckIn', { breweryId: entry.brewery.id })}
    />
  );
}
