import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../../styles/metrics';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...viewProps }: LayoutProps) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && layoutStyles.fill, style]} {...viewProps} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...layoutProps
}: LayoutProps & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...layoutProps}
    />
  );
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Lets text in a row wrap instead of overflowing. */
  shrink: { flexShrink: 1 },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
