import Flag from 'lucide-react-native/icons/flag';
import StampIcon from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import type { QueuedStampReview } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { formatDateTime } from '../../utils/dateFormat';
import { formatDistance } from '../../utils/distance';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Banner } from '../common/Banner';
import { DetailRow } from '../common/DetailRow';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { describeRecordedPosition } from './describeRecordedPosition';
import { ReviewDecisionButtons } from './ReviewDecisionButtons';
import { ReviewPinField } from './ReviewPinField';

export function ReviewSheet({ item, onClose }: { item: QueuedStampReview; onClose(): void }) {
  const { review, user, brewery, hasStamp, approvedCount, declinedCount } = item;
  const { t } = useTranslation('stampReviews');
  const navigation = useAppNavigation();

  function openPerson() {
    onClose();
    navigation.navigate('AdminPerson', { userId: user.id });
  }

  return (
    <Sheet
      title={brewery.name}
      onClose={onClose}
      footer={<ReviewDecisionButtons item={item} onDecided={onClose} />}
    >
      {hasStamp && <Banner tone="primary" icon={StampIcon} message={t('queue.hasStamp')} />}
      {review.fix?.isLocationMocked && <Banner icon={Flag} message={t('queue.mocked')} />}
      {review.message !== '' && (
        <AppText>{t('queue.quotedMessage', { message: review.message })}</AppText>
      )}
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.displayName} url={user.avatarUrl} />}
          title={user.displayName}
          description={
            approvedCount + declinedCount === 0
              ? t('queue.noHistory')
              : t('queue.history', { approvedCount, declinedCount })
          }
          onPress={openPerson}
        />
        <DetailRow
          label={t('visitTime')}
          value={formatDateTime(review.capturedAt, brewery.timeZone)}
        />
        <DetailRow label={t('position')} value={describeRecordedPosition(review.fix, brewery)} />
        {review.fix && (
          <DetailRow
            label={t('queue.accuracy')}
            value={t('queue.accuracyValue', { distance: formatDistance(review.fix.accuracyM) })}
          />
        )}
      </ListGroup>
      <ReviewPinField brewery={brewery} fix={review.fix} />
    </Sheet>
  );
}
