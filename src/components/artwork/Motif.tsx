import { __iconNode as barrel } from 'lucide-react-native/icons/barrel';
import { __iconNode as beer } from 'lucide-react-native/icons/beer';
import { __iconNode as guitar } from 'lucide-react-native/icons/guitar';
import { __iconNode as hop } from 'lucide-react-native/icons/hop';
import { __iconNode as star } from 'lucide-react-native/icons/star';
import { __iconNode as sun } from 'lucide-react-native/icons/sun';
import { __iconNode as wheat } from 'lucide-react-native/icons/wheat';
import Svg, { Path } from 'react-native-svg';
import { pickById } from './pickById';

type IconNode = typeof sun;

interface MotifProps {
  breweryId: string;
  size: number;
  color: string;
  strokeWidth?: number;
}

/** Joins an icon's circles and paths. `M0 0` keeps a path's leading relative move at the origin. */
function toPathData(icon: IconNode): string {
  return icon
    .map(([tag, { d, cx, cy, r }]) =>
      tag === 'circle' ? buildCirclePath(Number(cx), Number(cy), Number(r)) : `M0 0${d}`,
    )
    .join('');
}

function buildCirclePath(x: number, y: number, radius: number): string {
  const halfCircle = `A${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y}${halfCircle} ${x + radius} ${y}${halfCircle} ${x - radius} ${y}`;
}

export const motifPaths = [hop, wheat, barrel, beer, star, sun, guitar].map(toPathData);

/** A brewery's emblem. It is one path, so a recycled list row updates a view and mounts none. */
export function Motif({ breweryId, size, color, strokeWidth = 1.75 }: MotifProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={pickById(breweryId, 'motif', motifPaths)}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
