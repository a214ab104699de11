import type Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';

export type IconComponent = typeof Check;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative Lucide icon in a theme color. */
export const Icon = memo(
  ({ icon: Glyph, size = 20, color = 'text', strokeWidth, isFilled }: IconProps) => {
    const { colors } = useTheme();
    return (
      <View aria-hidden>
        <Glyph
          size={size}
          color={colors[color]}
          fill={isFilled ? colors[color] : 'none'}
          strokeWidth={strokeWidth}
        />
      </View>
    );
  },
);
