import Route from 'lucide-react-native/icons/route';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { QueryList } from '../../components/common/QueryList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useToast } from '../../components/common/ToastProvider';
import { TripForm } from '../../components/discover/TripForm';
import { TripMap } from '../../components/discover/TripMap';
import { TripSelectionBar } from '../../components/discover/TripSelectionBar';
import { TripStopRow } from '../../components/discover/TripStopRow';
import {
  corridorWidthsMiles,
  useTripPlan,
  type TripEndpointName,
  type TripPlan,
} from '../../components/discover/useTripPlan';
import { useListBreweriesQuery } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { maxStopCount } from '../../utils/trailStops';

export function TripScreen() {
  const { t } = useTranslation('discover');
  const showToast = useToast();
  const query = useListBreweriesQuery();
  const plan = useTripPlan(query.data?.items);
  const { start, destination, stops } = plan;
  const [editedEndpoint, setEditedEndpoint] = useState<TripEndpointName>();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  // A checked brewery counts only while it is inside the corridor.
  const selectedBreweries = stops
    .map(stop => stop.item)
    .filter(({ id }) => checkedIds.includes(id));
  const selectedIds = selectedBreweries.map(brewery => brewery.id);

  function toggleStop(breweryId: string) {
    if (selectedIds.includes(breweryId)) {
      setCheckedIds(selectedIds.filter(id => id !== breweryId));
    } else if (selectedIds.length < maxStopCount) {
      setCheckedIds([...selectedIds, breweryId]);
    } else {
      showToast({ message: t('trip.tooManyStops', { count: maxStopCount }), isError: true });
    }
  }

  return (
    <ScreenFrame
      title={t('trip.title')}
      layout="fixed"
      footer={
        <TripFooter plan={plan} breweryIds={selectedIds} onEditEndpoint={setEditedEndpoint} />
      }
    >
      <QueryList
        query={query}
        items={stops}
        emptyView={<EmptyTrip plan={plan} />}
        renderItem={stop => (
          <TripStopRow
            stop={stop}
            isSelected={selectedIds.includes(stop.id)}
            onToggle={() => toggleStop(stop.id)}
          />
        )}
        header={
          <>
            <TripForm
              plan={plan}
              editedEndpoint={editedEndpoint}
              onEditEndpoint={setEditedEndpoint}
            />
            {start && destination && stops.length > 0 && (
              <>
                <TripMap endpoints={[start, destination]} selectedBreweries={selectedBreweries} />
                <TripSelectionBar
                  stopIds={stops.map(stop => stop.id)}
                  hasSelection={selectedIds.length > 0}
                  onSelect={setCheckedIds}
                />
              </>
            )}
          </>
        }
      />
    </ScreenFrame>
  );
}

interface TripFooterProps {
  plan: TripPlan;
  breweryIds: string[];
  onEditEndpoint(name: TripEndpointName): void;
}

function TripFooter({ plan: { start, destination }, breweryIds, onEditEndpoint }: TripFooterProps) {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  if (!start || !destination) {
    const missingEndpoint = start ? 'destination' : 'start';
    return (
      <Button
        label={t(`trip.intro.${missingEndpoint}`)}
        onPress={() => onEditEndpoint(missingEndpoint)}
      />
    );
  }
  const suggestedName = t(start.isDevicePosition ? 'trip.trailNameFromHere' : 'trip.trailName', {
    start: start.city ?? start.name,
    destination: destination.city ?? destination.name,
  });
  return (
    <Button
      label={t('trip.save', { count: breweryIds.length })}
      icon={Route}
      isDisabled={breweryIds.length === 0}
      onPress={() => navigation.navigate('NewTrail', { breweryIds, suggestedName })}
    />
  );
}

function EmptyTrip({ plan }: { plan: TripPlan }) {
  const { t } = useTranslation('discover');
  if (!plan.start || !plan.destination) {
    return (
      <EmptyView icon={Signpost} title={t('trip.intro.title')} message={t('trip.intro.message')} />
    );
  }
  const widerMiles = corridorWidthsMiles.find(miles => miles > plan.widthMiles);
  return (
    <EmptyView
      icon={Route}
      title={t('trip.empty.title')}
      message={t('trip.empty.message', { count: plan.widthMiles })}
      action={
        widerMiles
          ? {
              label: t('trip.empty.widen', { count: widerMiles }),
              variant: 'outline',
              onPress: () => plan.setWidthMiles(widerMiles),
            }
          : undefined
      }
    />
  );
}
