import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { toneColors, type Tone } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { Icon, type IconComponent } from '../common/Icon';
import { buildScallopedPath, centeredViewBox } from './shapes';

const sealPath = buildScallopedPath(45, 1.6, 18);

/** The artwork of empty, error and status views. */
export function IconSeal({
  icon,
  tone,
  size = 120,
}: {
  icon: IconComponent;
  tone: Tone;
  size?: number;
}) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={centeredViewBox} style={StyleSheet.absoluteFill}>
        <Path d={sealPath} fill={colors[background]} />
        <Circle
          r={35}
          fill="none"
          stroke={colors[foreground]}
          strokeWidth={1.2}
          strokeDasharray="0.1 4.3"
          strokeLinecap="round"
        />
        <Circle cx={42} cy={-38} r={4} fill={colors.highlight} />
        <Circle cx={-45} cy={36} r={2.5} fill={colors.turquoise} />
      </Svg>
      <Icon icon={icon} size={size * 0.36} color={foreground} strokeWidth={1.75} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
