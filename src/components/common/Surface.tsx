import { View, type ViewProps } from 'react-native';
import { radii, spacing, type SpacingName } from '../../styles/metrics';
import { brandTheme, defineStyles, ThemeContext, useTheme } from '../../styles/theme';
import { Touchable } from './Touchable';

interface SurfaceProps extends ViewProps {
  /** `brand` is the dark teal hero. Its children get the brand theme. */
  variant?: 'plain' | 'brand';
  padding?: SpacingName;
  gap?: SpacingName;
  /** A pressable surface must not contain another control. */
  onPress?(): void;
}

export function Surface({
  variant = 'plain',
  padding = 'lg',
  gap = 'md',
  onPress,
  style,
  children,
  ...viewProps
}: SurfaceProps) {
  const styles = useStyles();
  const theme = useTheme();
  const surfaceStyle = [
    styles[variant],
    { gap: spacing[gap] },
    padding !== 'none' && { padding: spacing[padding] },
    style,
  ];
  const content = (
    <ThemeContext value={variant === 'brand' ? brandTheme : theme}>{children}</ThemeContext>
  );
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={surfaceStyle} {...viewProps}>
        {content}
      </Touchable>
    );
  }
  return (
    <View style={surfaceStyle} {...viewProps}>
      {content}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  plain: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  brand: { backgroundColor: colors.brandBackground, borderRadius: radii.hero, overflow: 'hidden' },
}));
