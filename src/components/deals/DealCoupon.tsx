import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { DealUse } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { radii, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { formatDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import type { BreweryDeal } from './useActiveDeals';
import { useCodeRequest } from './useCodeRequest';

export function DealCoupon({ deal }: { deal: BreweryDeal }) {
  const { t } = useTranslation('deals');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const showCode = (dealUse: DealUse) => navigation.navigate('DealCode', { deal, dealUse });
  const [requestCode, isRequesting] = useCodeRequest(deal.id, showCode);
  const { title, liveUse } = deal;
  const isLimitReached = deal.usesLeft === 0 && !liveUse;
  // A deal that ends at midnight is last valid on the day before.
  const lastDay = formatDate(Date.parse(deal.endsAt) - 1, 'monthDay', deal.brewery.timeZone);

  return (
    <Row gap="md" wrap style={[styles.coupon, isLimitReached && styles.limitReached]}>
      <Column gap="xxs" style={styles.summary}>
        <AppText variant="bodyStrong">{title}</AppText>
        {deal.terms !== '' && <AppText variant="caption">{deal.terms}</AppText>}
        <AppText variant="caption" color="textMuted">
          {joinDetails(t('ends', { date: lastDay }), t('usesLeft', { count: deal.usesLeft }))}
        </AppText>
      </Column>
      {isLimitReached ? (
        <Tag label={t('used')} tone="success" icon={Check} />
      ) : (
        <Button
          label={t(liveUse ? 'showCode' : 'use')}
          accessibilityLabel={t(liveUse ? 'showCodeFor' : 'useDeal', { title })}
          size="small"
          isBusy={isRequesting}
          onPress={liveUse ? () => showCode(liveUse) : requestCode}
        />
      )}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  coupon: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.highlight,
    backgroundColor: colors.pointsTint,
  },
  limitReached: { borderColor: colors.inputBorder, backgroundColor: colors.surface },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
}));
