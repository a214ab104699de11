// Overlays are drawn in the app's own view tree. On iOS, React Native's Modal blocks the next
// modal, photo picker or share sheet while it is being dismissed.
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { fixedColors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { layoutStyles } from './Layout';

type OverlaysById = Record<string, ReactNode>;

const SetOverlaysContext = createContext<Dispatch<SetStateAction<OverlaysById>>>(() => {});

const entranceDurationMs = 180;
const entranceDistance = 48;

export function OverlayHost({ children }: PropsWithChildren) {
  const [overlays, setOverlays] = useState<OverlaysById>({});
  const entries = Object.entries(overlays);
  return (
    <SetOverlaysContext value={setOverlays}>
      <View aria-hidden={entries.length > 0} collapsable={false} style={layoutStyles.fill}>
        {children}
      </View>
      {/* Screen readers get only the top overlay. Two modal siblings would hide each other. */}
      {entries.map(([id, overlay], index) => (
        <View
          key={id}
          aria-hidden={index < entries.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {overlay}
        </View>
      ))}
    </SetOverlaysContext>
  );
}

interface OverlayProps extends PropsWithChildren {
  title: string;
  placement: 'center' | 'bottom' | 'fullHeight';
  onClose(): void;
}

/** Renders `children` in `OverlayHost`, outside the contexts that the screen provides. */
export function Overlay(props: OverlayProps) {
  const id = useId();
  const setOverlays = useContext(SetOverlaysContext);
  useLayoutEffect(() => {
    setOverlays(overlays => ({ ...overlays, [id]: <OverlayLayer {...props} /> }));
  }, [id, props, setOverlays]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () =>
      setOverlays(overlays =>
        Object.fromEntries(Object.entries(overlays).filter(([key]) => key !== id)),
      );
  }, [id, setOverlays]);
  return null;
}

function OverlayLayer({ title, placement, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * entranceDistance }],
  }));
  useAnnouncement(title);
  useEffect(() => {
    progress.set(withTiming(1, { duration: entranceDurationMs }));
  }, [progress]);
  // The latest subscription handles Android's back action, so an overlay subscribes only on mount.
  const handleBackPress = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[layoutStyles.fill, { paddingTop: insets.top + spacing.sm }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles[placement], panelStyle]}>{children}</Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: fixedColors.scrim },
  center: { flexShrink: 1, marginVertical: 'auto', marginHorizontal: '6%' },
  bottom: { flexShrink: 1, marginTop: 'auto' },
  fullHeight: { flex: 1 },
});
