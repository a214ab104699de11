import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { radii } from '../../styles/metrics';
import { defineStyles, useTheme } from '../../styles/theme';
import { getPinDiameter, MapPinView } from '../map/MapPinView';

const size = { width: 220, height: 130 };
const pins = [
  { x: 36, y: 91, text: '1', kind: 'stamped' },
  { x: 106, y: 39, text: '2', kind: 'default' },
  { x: 184, y: 78, text: '3', kind: 'default' },
] as const;

/** The picture of the trail screens' empty states. */
export function TrailArtwork() {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Svg {...size}>
        <Polyline
          points={pins.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
        />
      </Svg>
      {pins.map(pin => (
        <View
          key={pin.text}
          style={[styles.pin, { left: pin.x, top: pin.y, margin: -getPinDiameter(pin) / 2 }]}
        >
          <MapPinView pin={pin} />
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tile: { ...size, borderRadius: radii.card, backgroundColor: colors.primaryTint },
  pin: { position: 'absolute' },
}));
