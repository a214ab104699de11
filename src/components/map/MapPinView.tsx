import Beer from 'lucide-react-native/icons/beer';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import type { MapPin } from '../../services/nativeViews';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

type PinAppearance = Pick<MapPin, 'kind' | 'text' | 'isSelected'>;

const pinColors = {
  default: { fill: 'primary', content: 'onPrimary' },
  cluster: { fill: 'primary', content: 'onPrimary' },
  stamped: { fill: 'highlight', content: 'brandBackground' },
  visitor: { fill: 'position', content: 'cream' },
} satisfies Record<MapPin['kind'], Record<string, ColorName>>;

export function getPinDiameter({ kind, text = '', isSelected }: PinAppearance): number {
  if (kind === 'visitor') {
    return 20;
  }
  if (kind === 'cluster') {
    return 26 + 7 * text.length;
  }
  return isSelected ? 42 : 32;
}

/** A circle whose center marks the pin's position. */
export function MapPinView({ pin }: { pin: PinAppearance }) {
  const { colors } = useTheme();
  const { fill, content } = pinColors[pin.kind];
  const diameter = getPinDiameter(pin);
  const ringColor = pin.kind === 'visitor' ? colors.white : colors.background;
  const circleStyle = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor: colors[fill],
    borderColor: pin.isSelected ? colors.text : ringColor,
  };
  const isStamped = pin.kind === 'stamped';
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      {pin.text ? (
        <AppText variant="captionStrong" color={content} allowFontScaling={false}>
          {pin.text}
        </AppText>
      ) : (
        pin.kind !== 'visitor' && (
          <Icon
            icon={isStamped ? Check : Beer}
            size={diameter / 2}
            color={content}
            strokeWidth={isStamped ? 3 : 2.25}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderWidth: 2.5 },
});
