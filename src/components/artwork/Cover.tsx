import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { coverPalettes } from '../../styles/artworkColors';
import { RemoteImage } from '../common/RemoteImage';
import { coverScenes } from './coverScenes';
import { pickById } from './pickById';

interface CoverProps {
  /** Selects the illustration. */
  id: string;
  photoUrl?: string;
  photoSize?: 'small' | 'full';
  /** Must set the height. */
  style: StyleProp<ViewStyle>;
}

/** The photo of a brewery, event or prize, over the illustration that stands in for it. */
export function Cover({ id, photoUrl, photoSize = 'full', style }: CoverProps) {
  const Scene = pickById(id, 'scene', coverScenes);
  const palette = pickById(id, 'palette', coverPalettes);
  return (
    <RemoteImage
      url={photoUrl}
      size={photoSize}
      style={style}
      fallback={
        <Svg width="100%" height="100%" viewBox="0 0 400 220" preserveAspectRatio="xMidYMid slice">
          <Rect width={400} height={220} fill={palette.sky} />
          <Scene palette={palette} />
        </Svg>
      }
    />
  );
}
