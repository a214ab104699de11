import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { IconSeal } from '../artwork/IconSeal';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './Icon';
import { Column } from './Layout';

interface EmptyViewProps {
  /** Drawn in a seal. Give `artwork` instead for a picture of the screen's own. */
  icon?: IconComponent;
  tone?: Tone;
  artwork?: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyView({
  icon,
  tone = 'primary',
  artwork,
  title,
  message,
  action,
}: EmptyViewProps) {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      {icon ? <IconSeal icon={icon} tone={tone} /> : artwork}
      <Column align="center" gap="sm">
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

export function NoMatchesView({ onClear }: { onClear(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={SearchX}
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{ label: t('actions.clearSearch'), variant: 'outline', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
