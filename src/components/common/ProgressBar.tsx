import { View } from 'react-native';
import { defineStyles } from '../../styles/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Omit it when nearby text already states the progress. */
  label?: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', height: 8, borderRadius: 4, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.highlight },
}));
