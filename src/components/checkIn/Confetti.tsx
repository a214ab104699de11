import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { fixedColors } from '../../styles/colors';

const pieceCount = 26;
const burstDurationMs = 900;
const pieceColors = [fixedColors.highlight, fixedColors.turquoise, fixedColors.cream];
/** Multiples of it spread evenly without a visible pattern. */
const goldenRatio = 0.618;

interface PieceProps {
  index: number;
  radius: number;
  progress: SharedValue<number>;
}

/** Bursts from the parent's center and rests beside a circle of `radius`, clear of the text below. */
export function Confetti({ radius, delayMs }: { radius: number; delayMs: number }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    progress.set(withDelay(delayMs, withTiming(1, { duration: burstDurationMs, easing })));
  }, [progress, delayMs]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: pieceCount }, (_, index) => (
        <ConfettiPiece key={index} index={index} radius={radius} progress={progress} />
      ))}
    </View>
  );
}

function ConfettiPiece({ index, radius, progress }: PieceProps) {
  const side = index % 2 === 0 ? 1 : -1;
  const angleRadians = (index / pieceCount - 0.56) * 1.75;
  const distance = radius * (1.12 + 0.42 * ((index * goldenRatio) % 1));
  const endX = side * distance * Math.cos(angleRadians);
  const endY = distance * Math.sin(angleRadians);
  const endDegrees = 200 + index * 47;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: endX * progress.get() },
      { translateY: endY * progress.get() },
      { rotate: `${endDegrees * progress.get()}deg` },
      { scale: progress.get() },
    ],
  }));
  const backgroundColor = pieceColors[index % pieceColors.length];
  return <Animated.View style={[styles.piece, { backgroundColor }, motionStyle]} />;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute', width: 6, height: 12, borderRadius: 3, opacity: 0.85 },
});
