import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { buttonHeight, minTouchTarget, radii, spacing } from '../../styles/metrics';
import { defineStyles, useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { layoutStyles } from './Layout';
import { Touchable } from './Touchable';

const labelColors = {
  filled: 'onPrimary',
  outline: 'primary',
  text: 'primary',
  danger: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers when it needs context, as in "Redeem Sticker pack". */
  accessibilityLabel?: string;
  variant?: keyof typeof labelColors;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  variant = 'filled',
  size = 'regular',
  icon,
  isBusy,
  isDisabled,
  style,
  testID,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textMuted' : labelColors[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
      testID={testID}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} color={color} size={size === 'small' ? 17 : 20} />}
      <AppText
        variant={size === 'small' ? 'buttonSmall' : 'button'}
        color={color}
        align="center"
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  regular: { minHeight: buttonHeight, paddingHorizontal: spacing.xl },
  small: { minHeight: minTouchTarget, paddingHorizontal: spacing.lg },
  filled: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.primary },
  text: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.dangerTint },
  disabled: { backgroundColor: colors.border, borderColor: colors.border },
}));
