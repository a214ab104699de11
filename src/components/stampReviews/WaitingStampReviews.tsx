import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useListStampReviewsQuery } from '../../lib/api/generated/endpoints';
import { formatDateTime } from '../../utils/dateFormat';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionHeading } from '../common/SectionHeading';

/** The user's unanswered missed-stamp requests. It renders nothing when there are none. */
export function WaitingStampReviews() {
  const { t } = useTranslation(['stampReviews', 'common']);
  const breweriesById = useBreweriesById();
  const reviews = useListStampReviewsQuery().data?.items ?? [];
  if (reviews.length === 0) {
    return null;
  }
  return (
    <Column>
      <SectionHeading title={t('waitingTitle')} />
      <ListGroup>
        {reviews.map(review => {
          const brewery = breweriesById.get(review.breweryId);
          return (
            <ListRow
              key={review.id}
              icon={Hourglass}
              title={brewery?.name ?? t('common:breweryPicker.formerMember')}
              description={formatDateTime(review.capturedAt, brewery?.timeZone)}
            />
          );
        })}
      </ListGroup>
    </Column>
  );
}
