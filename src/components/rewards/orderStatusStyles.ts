import CircleCheck from 'lucide-react-native/icons/circle-check';
import Package from 'lucide-react-native/icons/package';
import QrCode from 'lucide-react-native/icons/qr-code';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import type { OrderStatus } from '../../lib/api/generated/endpoints';
import type { Tone } from '../../styles/colors';
import type { IconComponent } from '../common/Icon';

export const orderStatusStyles: Record<OrderStatus, { tone: Tone; icon: IconComponent }> = {
  pending: { tone: 'points', icon: Package },
  shipped: { tone: 'success', icon: Truck },
  pickupReady: { tone: 'primary', icon: QrCode },
  collected: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'neutral', icon: Undo },
};
