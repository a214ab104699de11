import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { Column, Row } from './Layout';
import { Surface } from './Surface';

const pulseDurationMs = 800;

interface SkeletonProps {
  rowCount?: number;
  /** Adds a block of this height above the rows. */
  heroHeight?: number;
}

export function Skeleton({ rowCount = 5, heroHeight }: SkeletonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: pulseDurationMs }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, pulseStyle]}
    >
      {heroHeight !== undefined && <View style={[styles.hero, { height: heroHeight }]} />}
      {Array.from({ length: rowCount }, (_, index) => (
        <Surface key={index} padding="md">
          <Row gap="md">
            <View style={styles.tile} />
            <Column gap="sm" fill>
              <View style={styles.longLine} />
              <View style={styles.shortLine} />
            </Column>
          </Row>
        </Surface>
      ))}
    </Animated.View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  container: { flexShrink: 1, gap: spacing.sm, overflow: 'hidden' },
  hero: { borderRadius: radii.hero, backgroundColor: colors.border },
  tile: { width: 56, height: 56, borderRadius: radii.input, backgroundColor: colors.border },
  longLine: { width: '70%', height: 14, borderRadius: 7, backgroundColor: colors.border },
  shortLine: { width: '40%', height: 12, borderRadius: 6, backgroundColor: colors.border },
}));
