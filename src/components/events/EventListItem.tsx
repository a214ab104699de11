import { useTranslation } from 'react-i18next';
import type { Event } from '../../lib/api/generated/endpoints';
import { radii, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { formatDate } from '../../utils/dateFormat';
import { formatShortSchedule } from '../../utils/eventSchedule';
import { joinDetails } from '../../utils/text';
import { toWallClock } from '../../utils/timeZone';
import { Cover } from '../artwork/Cover';
import { AppText } from '../common/AppText';
import { Column, layoutStyles, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';

interface EventListItemProps {
  event: Event;
  hasCover?: boolean;
  /** Tells an admin why visitors do not see the event. */
  statusLabel?: string;
  onPress(): void;
}

export function EventListItem({ event, hasCover, statusLabel, onPress }: EventListItemProps) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  return (
    <Surface padding="none" gap="none" onPress={onPress}>
      {hasCover && <Cover id={event.id} photoUrl={event.photoUrl} style={styles.cover} />}
      <Row gap="md" style={styles.summary}>
        <Column gap="none" align="center" justify="center" style={styles.dateTile}>
          <AppText variant="tag" color="primary" style={styles.month}>
            {formatDate(event.startsAt, 'shortMonth', event.timeZone)}
          </AppText>
          <AppText variant="heading" color="primary">
            {toWallClock(event.startsAt, event.timeZone).day}
          </AppText>
        </Column>
        <Column gap="xxs" fill>
          <Row gap="xs" justify="space-between" wrap>
            <AppText variant="bodyStrong" style={layoutStyles.shrink}>
              {event.title}
            </AppText>
            <Row gap="xs" wrap style={layoutStyles.shrink}>
              {event.kind === 'festival' && <Tag label={t('kinds.festival')} />}
              {statusLabel !== undefined && <Tag label={statusLabel} tone="neutral" />}
            </Row>
          </Row>
          <AppText variant="caption" color="textMuted">
            {joinDetails(formatShortSchedule(event), event.venue)}
          </AppText>
        </Column>
      </Row>
    </Surface>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  cover: { height: 150 },
  summary: { padding: spacing.md },
  dateTile: {
    minWidth: 54,
    minHeight: 56,
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
  month: { textTransform: 'uppercase' },
}));
