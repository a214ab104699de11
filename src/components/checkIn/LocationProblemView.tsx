import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { IconSeal } from '../artwork/IconSeal';
import { EmptyView } from '../common/EmptyView';
import { Surface } from '../common/Surface';
import type { LocationProblem } from './useCheckInPosition';

const iconsByProblem = {
  requestable: MapPin,
  denied: MapPinOff,
  blocked: MapPinOff,
  approximate: Crosshair,
  unavailable: LocateOff,
  timeout: SatelliteDish,
};

interface LocationProblemViewProps {
  problem: LocationProblem;
  onResolve(problem: LocationProblem): Promise<void>;
}

export function LocationProblemView({ problem, onResolve }: LocationProblemViewProps) {
  const { t } = useTranslation('checkIn');
  const [resolveProblem] = useAsyncAction(() => onResolve(problem));
  const title = t(`location.${problem}.title`);
  const tone = problem === 'requestable' ? 'primary' : 'points';
  useAnnouncement(title);
  return (
    <Surface padding="none">
      <EmptyView
        artwork={<IconSeal icon={iconsByProblem[problem]} tone={tone} size={88} />}
        title={title}
        message={t(`location.${problem}.message`)}
        action={{ label: t(`location.${problem}.action`), onPress: resolveProblem }}
      />
    </Surface>
  );
}
