import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { minTouchTarget } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isFilled?: boolean;
  background?: ColorName | 'none';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isFilled,
  background = 'surface',
  style,
  testID,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        background !== 'none' && { backgroundColor: colors[background] },
        style,
      ]}
      testID={testID}
    >
      <Icon icon={icon} color={color} size={21} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: minTouchTarget,
    height: minTouchTarget,
    borderRadius: minTouchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
