import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useTrailEdits } from '../../hooks/useTrailEdits';
import { useTrails } from '../../hooks/useTrails';
import type { Trail } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { joinDetails } from '../../utils/text';
import { insertStop, maxStopCount, toTrailStop } from '../../utils/trailStops';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { OfflineBanner } from '../common/OfflineBanner';
import { QueryBoundary } from '../common/QueryBoundary';
import { Sheet } from '../common/Sheet';
import { Skeleton } from '../common/Skeleton';
import { useToast } from '../common/ToastProvider';
import { TrailArtwork } from './TrailArtwork';
import { TrailThumbnail } from './TrailThumbnail';

const thumbnailSize = { width: 60, height: 52 };

/** Appends an active member to one of the user's trails, or starts a new trail with it. */
export function AddToTrailSheet({ breweryId, onClose }: { breweryId: string; onClose(): void }) {
  const { t } = useTranslation('trails');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const query = useTrails('own');
  const { editStops } = useTrailEdits('own');
  const brewery = useBreweriesById().get(breweryId);

  function addToTrail({ id: trailId, name }: Trail) {
    onClose();
    if (!brewery) {
      showToast({ message: t('addTo.unavailable'), isError: true });
      return;
    }
    editStops(trailId, stops => insertStop(stops, toTrailStop(brewery)));
    showToast({
      message: t('addTo.added', { name }),
      action: {
        label: t('addTo.view'),
        onPress: () => navigation.navigate('TrailDetail', { trailId }),
      },
    });
  }

  function startNewTrail() {
    onClose();
    navigation.navigate('NewTrail', { breweryIds: [breweryId] });
  }

  return (
    <Sheet
      title={t('addTo.title')}
      onClose={onClose}
      footer={<Button label={t('new.own')} icon={Plus} onPress={startNewTrail} />}
    >
      <OfflineBanner message={t('edit.offline')} />
      <QueryBoundary query={query} skeleton={<Skeleton rowCount={2} />}>
        {trails =>
          trails.length === 0 ? (
            <EmptyView
              artwork={<TrailArtwork />}
              title={t('empty.title')}
              message={t('addTo.empty')}
            />
          ) : (
            <ListGroup>
              {trails.map(trail => (
                <TrailOption
                  key={trail.id}
                  trail={trail}
                  breweryId={breweryId}
                  onPress={() => addToTrail(trail)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}

interface TrailOptionProps {
  trail: Trail;
  breweryId: string;
  onPress(): void;
}

function TrailOption({ trail: { name, stops }, breweryId, onPress }: TrailOptionProps) {
  const { t } = useTranslation('trails');
  const rowProps = { title: name, leading: <TrailThumbnail stops={stops} size={thumbnailSize} /> };
  const stopCountText = t('stopCount', { count: stops.length });
  if (stops.some(stop => stop.breweryId === breweryId)) {
    return (
      <ListRow
        {...rowProps}
        description={t('addTo.alreadyAdded')}
        trailing={<Icon icon={CircleCheck} color="success" />}
      />
    );
  }
  if (stops.length >= maxStopCount) {
    return <ListRow {...rowProps} description={joinDetails(stopCountText, t('addTo.full'))} />;
  }
  return (
    <ListRow
      {...rowProps}
      description={stopCountText}
      trailing={<Icon icon={CirclePlus} color="primary" />}
      onPress={onPress}
    />
  );
}
