import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { toneColors, type Tone } from '../../styles/colors';
import { minTouchTarget, radii, spacing } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Touchable } from './Touchable';

interface BannerProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress(): void };
}

export function Banner({
  title,
  message,
  tone = 'points',
  icon = CircleAlert,
  action,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const isStacked = useIsLargeText();
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <Row
      wrap={isStacked}
      role={isError ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={17} color={foreground} />
      <AppText variant="caption" color={foreground} style={[layoutStyles.fill, styles.message]}>
        {title && (
          <AppText variant="captionStrong" color={foreground}>
            {title}
          </AppText>
        )}
        {title ? ` · ${message}` : message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => action.onPress()}
          style={[styles.action, isStacked ? styles.stackedAction : styles.inlineAction]}
        >
          <AppText
            variant="captionStrong"
            color={foreground}
            align="right"
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { rowGap: 0, paddingHorizontal: spacing.md, borderRadius: radii.input },
  message: { paddingVertical: 10 },
  action: {
    minHeight: minTouchTarget,
    minWidth: minTouchTarget,
    justifyContent: 'center',
  },
  inlineAction: { maxWidth: '40%' },
  stackedAction: { width: '100%' },
  actionLabel: { textDecorationLine: 'underline' },
});
