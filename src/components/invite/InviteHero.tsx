import Copy from 'lucide-react-native/icons/copy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/useCopyText';
import { radii, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { IconSeal } from '../artwork/IconSeal';
import { StampBackdrop } from '../auth/StampBackdrop';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';

interface InviteHeroProps {
  referralCode: string;
  pointsPerReferral: number | undefined;
}

export function InviteHero({ referralCode, pointsPerReferral }: InviteHeroProps) {
  const { t } = useTranslation('invite');
  return (
    <Surface variant="brand" gap="lg">
      <StampBackdrop stampSize={96} />
      <Column gap="sm" align="center">
        <IconSeal icon={UserPlus} tone="primary" size={96} />
        <AppText variant="heading" role="heading" align="center">
          {t('headline')}
        </AppText>
        <AppText variant="bodySmall" color="textMuted" align="center">
          {t('pitch')}
        </AppText>
        {pointsPerReferral !== undefined && (
          <Tag label={t('reward', { count: pointsPerReferral })} />
        )}
      </Column>
      <ReferralCodeBox referralCode={referralCode} />
    </Surface>
  );
}

function ReferralCodeBox({ referralCode }: { referralCode: string }) {
  const { t } = useTranslation(['invite', 'common']);
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <Row style={styles.box}>
      <Column gap="none" fill>
        <AppText variant="caption" color="textMuted">
          {t('codeLabel')}
        </AppText>
        <AppText variant="code" numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
          {referralCode}
        </AppText>
      </Column>
      <IconButton
        icon={Copy}
        label={t('common:code.copy')}
        color="onPrimary"
        background="primary"
        onPress={() => copyText(referralCode)}
      />
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  box: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  // iOS does not scale a fixed line height, so `adjustsFontSizeToFit` can shrink the text to 4 points.
  code: { fontSize: 24, lineHeight: undefined, letterSpacing: 2 },
}));
