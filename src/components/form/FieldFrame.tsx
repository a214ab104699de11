import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { textVariants } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { Column, layoutStyles, Row } from '../common/Layout';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation();
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Row gap="xs" align="baseline" wrap>
        <AppText variant="label">{label}</AppText>
        {isOptional && (
          <AppText variant="caption" color="textMuted">
            {t('optional')}
          </AppText>
        )}
      </Row>
      {children}
      {error || hint || counter ? (
        <Row align="flex-start">
          <AppText
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'danger' : 'textMuted'}
            style={layoutStyles.fill}
          >
            {error ?? hint}
          </AppText>
          {counter}
        </Row>
      ) : null}
    </Column>
  );
}

/** The box that text fields and picker fields share. */
export const useFieldStyles = defineStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
