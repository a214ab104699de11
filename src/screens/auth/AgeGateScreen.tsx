import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { boolean } from 'superstruct';
import { Logo } from '../../components/artwork/Logo';
import { StampBackdrop } from '../../components/auth/StampBackdrop';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { definePreference, usePreference } from '../../hooks/usePreference';
import { spacing } from '../../styles/metrics';

export const ageConfirmedPreference = definePreference({
  name: 'isAgeConfirmed',
  scope: 'device',
  schema: boolean(),
  defaultValue: false,
});

const maxLogoSize = 152;

export function AgeGateScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const [, setIsAgeConfirmed] = usePreference(ageConfirmedPreference);
  const [isUnderage, setIsUnderage] = useState(false);
  const logoSize = Math.min(maxLogoSize, useWindowDimensions().height / 5);

  return (
    <ScreenFrame variant="brand">
      <StampBackdrop stampSize={logoSize * 1.1} />
      <Column align="center" justify="center" style={styles.hero}>
        <Logo size={logoSize} />
        <AppText variant={isUnderage ? 'title' : 'display'} role="heading" align="center">
          {isUnderage ? t('ageGate.underageTitle') : t('common:appName')}
        </AppText>
        <AppText color="textMuted" align="center">
          {isUnderage ? t('ageGate.underageMessage') : t('ageGate.tagline')}
        </AppText>
      </Column>
      {isUnderage ? (
        <Button
          label={t('common:actions.back')}
          variant="outline"
          onPress={() => setIsUnderage(false)}
        />
      ) : (
        <Column>
          <AppText variant="subheading" align="center">
            {t('ageGate.question')}
          </AppText>
          <Button label={t('ageGate.confirm')} onPress={() => setIsAgeConfirmed(true)} />
          <Button
            label={t('ageGate.decline')}
            variant="outline"
            onPress={() => setIsUnderage(true)}
          />
          <AppText variant="caption" color="textMuted" align="center">
            {t('ageGate.reminder')}
          </AppText>
        </Column>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ hero: { flexGrow: 1, paddingTop: spacing.xxl } });
