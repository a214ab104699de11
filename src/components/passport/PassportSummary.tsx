import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Passport } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';
import { countRemainingStamps } from './passportProgress';

export function PassportSummary({ passport }: { passport: Passport }) {
  const { t } = useTranslation('passport');
  const navigation = useAppNavigation();
  const { stampCount, breweryCount, pointsBalance, badges } = passport;
  const nextBadge = badges.find(badge => !badge.earnedAt);
  return (
    <Surface variant="brand" gap="sm">
      <Row justify="space-between" align="flex-end" wrap>
        <Column
          accessible
          role="group"
          aria-label={t('summary.stampedLabel', { stampCount, breweryCount })}
          gap="none"
        >
          <Row align="baseline">
            <AppText variant="display">{formatNumber(stampCount)}</AppText>
            <AppText variant="subheading" color="textMuted">
              {t('summary.total', { breweryCount })}
            </AppText>
          </Row>
          <AppText variant="caption" color="textMuted">
            {t('summary.stamped')}
          </AppText>
        </Column>
        <Touchable
          aria-label={t('summary.pointsLabel', { count: pointsBalance })}
          onPress={() => navigation.navigate('PointsActivity')}
          style={styles.points}
        >
          <AppText variant="title" color="pointsText">
            {formatNumber(pointsBalance)}
          </AppText>
          <Row gap="xxs">
            <AppText variant="caption" color="textMuted">
              {t('summary.points')}
            </AppText>
            <Icon icon={ChevronRight} size={14} color="textMuted" />
          </Row>
        </Touchable>
      </Row>
      <ProgressBar progress={stampCount / (nextBadge?.threshold ?? breweryCount)} />
      {badges.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {nextBadge
            ? t('summary.nextBadge', { count: countRemainingStamps(nextBadge, stampCount) })
            : t('summary.allBadges')}
        </AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({ points: { alignItems: 'flex-end', marginLeft: 'auto' } });
