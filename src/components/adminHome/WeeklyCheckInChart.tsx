import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeeklyCheckInCount } from '../../lib/api/generated/endpoints';
import { spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { formatDate } from '../../utils/dateFormat';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';

const chartHeight = 88;
const minBarHeight = 3;

function formatWeekStart(week: WeeklyCheckInCount): string {
  return formatDate(week.startsAt, 'monthDay', 'America/Chicago');
}

/** `weeks` is not empty and ends with the current week. */
export function WeeklyCheckInChart({ weeks }: { weeks: WeeklyCheckInCount[] }) {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const currentWeek = weeks[weeks.length - 1];
  const maxCount = Math.max(1, ...weeks.map(week => week.checkInCount));
  const description = weeks
    .map(week => t('visits.week', { date: formatWeekStart(week), count: week.checkInCount }))
    .join('. ');

  return (
    <Surface gap="sm">
      <Row justify="space-between" wrap>
        <AppText variant="label" role="heading">
          {t('visits.chartTitle')}
        </AppText>
        <Tag tone="primary" label={t('visits.thisWeek', { count: currentWeek.checkInCount })} />
      </Row>
      <View accessible role="img" aria-label={description} style={styles.chart}>
        {weeks.map(week => (
          <View
            key={week.startsAt}
            style={[
              styles.bar,
              week === currentWeek && styles.currentBar,
              { height: (chartHeight * week.checkInCount) / maxCount },
            ]}
          />
        ))}
      </View>
      <Row aria-hidden justify="space-between">
        <AppText variant="caption" color="textMuted">
          {formatWeekStart(weeks[0])}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatWeekStart(currentWeek)}
        </AppText>
      </Row>
    </Surface>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    height: chartHeight,
    marginTop: spacing.xs,
  },
  bar: { flex: 1, minHeight: minBarHeight, borderRadius: 5, backgroundColor: colors.primary },
  currentBar: { backgroundColor: colors.highlight },
}));
