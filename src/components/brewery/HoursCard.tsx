import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import type { TimeZone, WeeklyHours } from '../../lib/api/generated/endpoints';
import { spacing } from '../../styles/metrics';
import { getMinuteOfWeek, getWeekday, hasListedHours, weekdays } from '../../utils/openingHours';
import { formatHoursRange, type BreweryHours } from '../../utils/openingHoursFormat';
import { getOffsetMinutes, millisecondsPerMinute } from '../../utils/timeZone';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, layoutStyles, Row } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { OpenStatusText } from './OpenStatusText';

/** The open status, which expands to the week's hours. */
export function HoursCard({ brewery }: { brewery: BreweryHours }) {
  const { t } = useTranslation('brewery');
  const [isExpanded, setIsExpanded] = useState(false);
  if (!hasListedHours(brewery.hours)) {
    return (
      <ListGroup>
        <ListRow icon={Clock} title={t('status.unknown')} description={t('hours.checkAhead')} />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row gap="md" style={styles.section}>
          <Icon icon={Clock} color="primary" />
          <Column fill>
            <OpenStatusText brewery={brewery} size="regular" />
          </Column>
          <Row gap="xs">
            <AppText variant="caption" color="textMuted">
              {t('hours.all')}
            </AppText>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
          </Row>
        </Row>
      </Touchable>
      {isExpanded && <WeekTable hours={brewery.hours} timeZone={brewery.timeZone} />}
    </ListGroup>
  );
}

function WeekTable({ hours, timeZone }: { hours: WeeklyHours; timeZone: TimeZone }) {
  const { t } = useTranslation('brewery');
  const nowMs = useNow(millisecondsPerMinute);
  const today = getWeekday(getMinuteOfWeek(nowMs, timeZone));
  const isPhoneZone = getOffsetMinutes(nowMs, timeZone) === getOffsetMinutes(nowMs);
  return (
    <Column gap="sm" style={styles.section}>
      {weekdays.map(weekday => {
        const name = t(`weekdays.${weekday}`);
        const ranges = hours[weekday] ?? [];
        const variant = weekday === today ? 'label' : 'bodySmall';
        const color = weekday === today ? 'text' : 'textMuted';
        return (
          <Row key={weekday} accessible align="flex-start" justify="space-between">
            <AppText variant={variant} color={color} style={layoutStyles.shrink}>
              {weekday === today ? t('hours.today', { weekday: name }) : name}
            </AppText>
            <AppText variant={variant} color={color} align="right" style={layoutStyles.shrink}>
              {ranges.length > 0 ? ranges.map(formatHoursRange).join('\n') : t('status.closed')}
            </AppText>
          </Row>
        );
      })}
      {!isPhoneZone && (
        <AppText variant="caption" color="textMuted">
          {t(`hours.zones.${timeZone}`)}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingVertical: spacing.md } });
