import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Prize } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { minTouchTarget, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';
import { findDisabledReason, formatAvailability } from './prizeText';
import { PrizeTile } from './PrizeTile';

export function PrizeCard({ prize, pointsBalance }: { prize: Prize; pointsBalance: number }) {
  const { t } = useTranslation(['rewards', 'common']);
  const navigation = useAppNavigation();
  const disabledReason = findDisabledReason(prize, pointsBalance);
  const openPrize = () => navigation.navigate('RedeemPrize', { prizeId: prize.id });
  return (
    <Surface padding="md" gap="sm" testID={`rewards-${prize.id}-card`}>
      <Row gap="md">
        <PrizeTile prizeId={prize.id} title={prize.title} photoUrl={prize.photoUrl} size={76} />
        <Column gap="xs" fill>
          <Touchable onPress={openPrize} style={styles.summary}>
            <AppText variant="bodyStrong">{prize.title}</AppText>
            <AppText variant="caption" color="textMuted">
              {formatAvailability(prize)}
            </AppText>
          </Touchable>
          <Row gap="xs" justify="space-between" wrap>
            <AppText variant="label" color="pointsText">
              {t('common:points', { count: prize.costPoints })}
            </AppText>
            <Button
              label={t('prize.redeem')}
              accessibilityLabel={t('prize.redeemNamed', { title: prize.title })}
              size="small"
              isDisabled={disabledReason !== undefined}
              onPress={openPrize}
            />
          </Row>
        </Column>
      </Row>
      {disabledReason !== undefined && (
        <>
          {prize.stock > 0 && <ProgressBar progress={pointsBalance / prize.costPoints} />}
          <AppText variant="caption" color="textMuted">
            {disabledReason}
          </AppText>
        </>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: minTouchTarget, gap: spacing.xxs } });
