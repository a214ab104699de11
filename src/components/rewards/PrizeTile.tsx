import Beer from 'lucide-react-native/icons/beer';
import Gift from 'lucide-react-native/icons/gift';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapIcon from 'lucide-react-native/icons/map';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sticker from 'lucide-react-native/icons/sticker';
import Ticket from 'lucide-react-native/icons/ticket';
import { IconTile } from '../common/IconTile';

const iconRules = [
  { titlePattern: /\b(sticker|decal|patch)/i, icon: Sticker },
  { titlePattern: /\b(glass|mug|stein|growler)/i, icon: Beer },
  { titlePattern: /shirt|\b(tee|hoodie|jersey)/i, icon: Shirt },
  { titlePattern: /\b(ticket|tour)/i, icon: Ticket },
  { titlePattern: /\b(tote|bag|cooler)/i, icon: ShoppingBag },
  { titlePattern: /\b(key|opener)/i, icon: KeyRound },
  { titlePattern: /\b(map|poster)/i, icon: MapIcon },
];

interface PrizeTileProps {
  prizeId: string;
  title: string;
  photoUrl?: string;
  size?: number;
}

/** A prize's photo, or an icon that suits its title. */
export function PrizeTile({ prizeId, title, photoUrl, size }: PrizeTileProps) {
  const icon = iconRules.find(rule => rule.titlePattern.test(title))?.icon ?? Gift;
  return <IconTile id={prizeId} icon={icon} photoUrl={photoUrl} size={size} />;
}
