import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { radii, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';
import { Overlay } from './Overlay';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends Confirmation {
  onResult(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay title={title} placement="center" onClose={() => onResult(false)}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Column gap="sm">
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          <AppText variant="bodySmall" color="textMuted" align="center">
            {message}
          </AppText>
        </Column>
        <Column gap="xs">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            onPress={() => onResult(true)}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="text"
            onPress={() => onResult(false)}
          />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = defineStyles(({ colors, isDark }) => ({
  dialog: {
    flexGrow: 0,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    // In the dark theme the scrim is as dark as `background`.
    backgroundColor: isDark ? colors.surface : colors.background,
  },
  content: {
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
}));
