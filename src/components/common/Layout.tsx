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
  align,
  wrap,
  style,
  ...layoutProps
}: LayoutProps & { wrap?: boolean }) {
  const layout = [layoutStyles.row, align && { alignItems: align }, wrap && styles.wrap];
  return <Column gap={gap} style={[layout, style]} {...layoutProps} />;
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Fills a wrapping row, and moves to the next line when its content does not fit. */
  grow: { flexGrow: 1 },
  /** Makes a container its own `Row`, which saves a view in each row of a long list. */
  row: { flexDirection: 'row', alignItems: 'center' },
  /** Lets text in a row wrap instead of overflowing. */
  shrink: { flexShrink: 1 },
});

const gapStyles = createStylesByName(spacing, gap => ({ gap }));

const styles = StyleSheet.create({ wrap: { flexWrap: 'wrap' } });
