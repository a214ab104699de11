import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { createStylesByName } from '../../styles/createStylesByName';
import { spacing, type SpacingName } from '../../styles/metrics';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...viewProps }: LayoutProps) {
  const layout = [
    gapStyles[gap],
    align && { alignItems: align },
    justify && { justifyContent: justify },
    fill && layoutStyles.fill,
  ];
  return <View style={[layout, style]} {...viewProps} />;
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
  /** Takes the remaining space, but unlike `fill` is never smaller than its content. */
  grow: { flexGrow: 1 },
  /** Makes a container its own `Row`, which saves a view in each row of a long list. */
  row: { flexDirection: 'row', alignItems: 'center' },
  /** Lets text in a row wrap instead of overflowing. */
  shrink: { flexShrink: 1 },
});

const gapStyles = createStylesByName(spacing, gap => ({ gap }));

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
