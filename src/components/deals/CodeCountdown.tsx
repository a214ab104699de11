import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DealUse } from '../../lib/api/generated/endpoints';
import { formatCountdown } from '../../utils/countdown';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layoutStyles, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

export function CodeCountdown({ dealUse, remainingMs }: { dealUse: DealUse; remainingMs: number }) {
  const { t } = useTranslation('deals');
  const lifetimeMs = Date.parse(dealUse.expiresAt) - Date.parse(dealUse.issuedAt);
  return (
    <>
      <ProgressBar progress={remainingMs / lifetimeMs} />
      <Row gap="xs">
        <Icon icon={Timer} size={18} />
        <AppText variant="label" role="timer" style={[layoutStyles.shrink, styles.time]}>
          {t('code.expiresIn', { time: formatCountdown(remainingMs) })}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
