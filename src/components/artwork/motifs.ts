import Barrel from 'lucide-react-native/icons/barrel';
import Beer from 'lucide-react-native/icons/beer';
import Guitar from 'lucide-react-native/icons/guitar';
import Hop from 'lucide-react-native/icons/hop';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Wheat from 'lucide-react-native/icons/wheat';
import type { IconComponent } from '../common/Icon';
import { pickById } from './pickById';

const motifs = [Hop, Wheat, Barrel, Beer, Star, Sun, Guitar];

export function getMotif(breweryId: string): IconComponent {
  return pickById(breweryId, 'motif', motifs);
}
