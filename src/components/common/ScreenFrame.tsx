import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { useStatusBarStyle } from '../../hooks/useStatusBarStyle';
import { screenMargin, spacing } from '../../styles/metrics';
import { brandTheme, ThemeContext, useTheme } from '../../styles/theme';
import { FormScrollView } from './FormScrollView';
import { Column, layoutStyles } from './Layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenFrameProps extends Partial<ScreenHeaderProps> {
  /**
   * - `scroll`: the children scroll inside the screen margins.
   * - `fixed`: they do not scroll, because one of them is a list.
   * - `edgeToEdge`: no margins and no top inset.
   */
  layout?: 'scroll' | 'fixed' | 'edgeToEdge';
  /** `brand` is dark teal in both themes. */
  variant?: 'plain' | 'brand';
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Enables pull to refresh in the `scroll` layout. */
  onRefresh?(): unknown;
  children: ReactNode;
}

/** The root of every screen. Without `title` it has no header. */
export function ScreenFrame({
  title,
  leading,
  actions,
  layout = 'scroll',
  variant = 'plain',
  footer,
  onRefresh,
  children,
}: ScreenFrameProps) {
  const appTheme = useTheme();
  const theme = variant === 'brand' ? brandTheme : appTheme;
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: layout === 'edgeToEdge' ? 0 : insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  const { hasOverflow, measurementProps } = useScrollOverflow();
  // The divider marks the edge at which the footer clips scrolling content.
  const dividerColor = theme.colors[hasOverflow || layout !== 'scroll' ? 'border' : 'background'];
  useStatusBarStyle(theme.isDark ? 'light' : 'dark');

  return (
    <ThemeContext value={theme}>
      {/* Android needs the padding too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-safeArea.paddingBottom}
        style={[layoutStyles.fill, { backgroundColor: theme.colors.background }]}
      >
        <Column fill gap="none" style={safeArea}>
          {title !== undefined && (
            <ScreenHeader title={title} leading={leading} actions={actions} />
          )}
          {layout === 'scroll' ? (
            <FormScrollView
              refreshControl={refreshControl}
              contentContainerStyle={styles.scrollContent}
              {...measurementProps}
            >
              {children}
            </FormScrollView>
          ) : (
            <Column fill style={layout === 'fixed' && styles.margins}>
              {children}
            </Column>
          )}
          {footer ? (
            <Column gap="sm" style={[styles.footer, { borderColor: dividerColor }]}>
              {footer}
            </Column>
          ) : null}
        </Column>
      </KeyboardAvoidingView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: screenMargin,
    paddingBottom: spacing.lg,
  },
  margins: { paddingHorizontal: screenMargin },
  footer: {
    paddingHorizontal: screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
  },
});
