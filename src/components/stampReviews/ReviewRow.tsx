import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { QueuedStampReview } from '../../lib/api/generated/endpoints';
import { formatDateTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';
import { describeRecordedPosition } from './describeRecordedPosition';

export function ReviewRow({
  item: { review, user, brewery },
  onPress,
}: {
  item: QueuedStampReview;
  onPress(): void;
}) {
  const { t } = useTranslation('stampReviews');
  return (
    <Surface padding="md" onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile id={brewery.id} photoUrl={brewery.photoUrl} size={52} />
        <Column gap="xs" fill>
          <AppText variant="bodyStrong">{brewery.name}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(user.displayName, formatDateTime(review.capturedAt, brewery.timeZone))}
          </AppText>
          <Row gap="xs" wrap>
            <Tag
              tone={review.fix ? 'primary' : 'points'}
              label={describeRecordedPosition(review.fix, brewery)}
            />
            {review.fix?.isLocationMocked && (
              <Tag tone="danger" icon={Flag} label={t('queue.mockedTag')} />
            )}
          </Row>
          {review.message !== '' && (
            <AppText variant="bodySmall" numberOfLines={2}>
              {t('queue.quotedMessage', { message: review.message })}
            </AppText>
          )}
        </Column>
      </Row>
    </Surface>
  );
}
