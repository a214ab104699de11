import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { logoShapes } from './logoShapes';
import { centeredViewBox } from './shapes';

/** Decorative. It belongs on `brandBackground`. */
export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={centeredViewBox}>
        {logoShapes.map(shape => (
          <Path key={shape.d} strokeLinecap="round" strokeLinejoin="round" {...shape} />
        ))}
      </Svg>
    </View>
  );
}
