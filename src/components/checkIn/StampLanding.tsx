import { useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useServices } from '../../services/ServicesContext';
import { Confetti } from './Confetti';

const landingSpring = { mass: 1, stiffness: 190, damping: 15 };
/** When `landingSpring` first reaches its target. */
const impactDelayMs = 180;

/** Drops its child onto the screen. With reduced motion, Reanimated shows the end state at once. */
export function StampLanding({ size, children }: PropsWithChildren<{ size: number }>) {
  const { haptics } = useServices();
  const elevation = useSharedValue(1);
  const landingStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, (1 - elevation.get()) * 2),
    transform: [{ scale: 1 + elevation.get() * 0.8 }, { rotate: `${elevation.get() * -18}deg` }],
  }));
  useEffect(() => {
    elevation.set(withSpring(0, landingSpring));
    const timer = setTimeout(() => haptics.playFeedback('success'), impactDelayMs);
    return () => clearTimeout(timer);
  }, [elevation, haptics]);

  return (
    <View>
      <Confetti radius={size / 2} delayMs={impactDelayMs} />
      <Animated.View style={landingStyle}>{children}</Animated.View>
    </View>
  );
}
