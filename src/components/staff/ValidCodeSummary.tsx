import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerNow } from '../../hooks/useServerNow';
import type { CodeDetails } from '../../lib/api/generated/endpoints';
import { spacing } from '../../styles/metrics';
import { countdownIntervalMs, formatCountdown } from '../../utils/countdown';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { DetailRow } from '../common/DetailRow';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';

export function ValidCodeSummary({
  details,
  onExpire,
}: {
  details: CodeDetails;
  onExpire(): void;
}) {
  const { t } = useTranslation('staff');
  const { kind, title, visitorName, prizeVariant, expiresAt, terms } = details;
  useAnnouncement(joinDetails(t(`valid.${kind}`), title));
  return (
    <ListGroup>
      <Column gap="xs" align="center" style={styles.header}>
        <Icon icon={BadgeCheck} size={58} color="success" strokeWidth={1.6} />
        <AppText variant="label" color="success">
          {t(`valid.${kind}`)}
        </AppText>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
      </Column>
      <DetailRow label={t('valid.visitor')} value={visitorName} />
      {prizeVariant ? <DetailRow label={t('valid.variant')} value={prizeVariant} /> : null}
      {expiresAt ? (
        <CountdownRow expiresAt={expiresAt} onExpire={onExpire} />
      ) : (
        <DetailRow label={t('valid.validity')} value={t('valid.untilCollected')} />
      )}
      {terms ? <DetailRow label={t('valid.terms')} value={terms} /> : null}
    </ListGroup>
  );
}

function CountdownRow({ expiresAt, onExpire }: { expiresAt: string; onExpire(): void }) {
  const { t } = useTranslation('staff');
  const remainingMs = Date.parse(expiresAt) - useServerNow(countdownIntervalMs);
  // One more tick covers the rounding of the clock offset.
  const hasExpired = remainingMs <= -countdownIntervalMs;
  const reportExpiry = useEffectEvent(onExpire);
  useEffect(() => {
    if (hasExpired) {
      reportExpiry();
    }
  }, [hasExpired]);
  return <DetailRow label={t('valid.expiresIn')} value={formatCountdown(remainingMs)} />;
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.lg } });
