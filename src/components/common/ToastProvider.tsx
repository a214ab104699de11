import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { brandScheme } from '../../styles/colors';
import { buttonHeight, radii, screenMargin, spacing } from '../../styles/metrics';
import { brandTheme, ThemeContext } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

const shortDurationMs = 3000;
const longDurationMs = 7000;
/** Clears the screen header. At the top, neither the keyboard nor the main action is in the way. */
const topOffset = 62;

const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** Returns a function that shows a toast in place of the current one. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast>();
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => setToast(undefined),
        toast.action || toast.isError ? longDurationMs : shortDurationMs,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView {...toast} onDismiss={() => setToast(undefined)} />}
    </ToastContext>
  );
}

function ToastView({ message, isError, action, onDismiss }: Toast & { onDismiss(): void }) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  return (
    <ThemeContext value={brandTheme}>
      <Row
        role="alert"
        wrap
        style={[styles.toast, !action && styles.passThrough, { top: insets.top + topOffset }]}
      >
        <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'danger' : 'primary'} />
        <AppText variant="bodySmall" style={[styles.message, isLargeText && styles.wideMessage]}>
          {message}
        </AppText>
        {action && (
          <Button
            label={action.label}
            variant="text"
            size="small"
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </Row>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: screenMargin,
    right: screenMargin,
    minHeight: buttonHeight,
    alignContent: 'center',
    rowGap: 0,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: brandScheme.border,
    backgroundColor: brandScheme.surface,
    boxShadow: `0 6px 20px ${brandScheme.shadow}`,
  },
  passThrough: { pointerEvents: 'none' },
  // An action that does not fit beside this basis moves under the message.
  message: { flexGrow: 1, flexBasis: '55%', paddingVertical: spacing.md },
  wideMessage: { flexBasis: '80%' },
  action: { marginLeft: 'auto' },
});
