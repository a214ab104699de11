import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { createStylesByName } from '../../styles/createStylesByName';
import { defineStyles } from '../../styles/theme';
import { textVariants, type TextVariant } from '../../styles/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Text that is already large scales less, as the platforms' own title styles do. */
const maxScaledFontSize = 36;
const minScaleLimit = 1.3;

export const AppText = memo(
  ({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps) => {
    const colorStyles = useColorStyles();
    const variantStyle = textVariants[variant];
    return (
      <Text
        maxFontSizeMultiplier={Math.max(maxScaledFontSize / variantStyle.fontSize, minScaleLimit)}
        style={[variantStyle, colorStyles[color], align && { textAlign: align }, style]}
        {...textProps}
      />
    );
  },
);

const useColorStyles = defineStyles(({ colors }) =>
  createStylesByName(colors, color => ({ color })),
);
