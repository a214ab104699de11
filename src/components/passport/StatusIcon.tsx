import { StyleSheet, View } from 'react-native';
import { toneColors, type Tone } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Icon, type IconComponent } from '../common/Icon';

export function StatusIcon({ icon, tone }: { icon: IconComponent; tone: Tone }) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ circle: { padding: 10, borderRadius: radii.pill } });
