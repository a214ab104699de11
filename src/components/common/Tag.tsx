import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { toneColors, type Tone } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { textVariants } from '../../styles/typography';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { layoutStyles, Row } from './Layout';

const verticalPadding = 3;
export const tagHeight = textVariants.tag.lineHeight + 2 * verticalPadding;

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

/** A small status pill. Put it in a `Row`, or it stretches. */
export const Tag = memo(({ label, tone = 'points', icon }: TagProps) => {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={12} color={foreground} strokeWidth={2.5} />}
      <AppText variant="tag" color={foreground} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: verticalPadding,
    borderRadius: radii.pill,
  },
});
