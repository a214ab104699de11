import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Stamp from 'lucide-react-native/icons/stamp';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListStampReviewsQuery } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { acknowledgeEntry } from '../../offline/checkInQueue';
import { describeEntryStatus } from '../../offline/describeEntryStatus';
import { isPending, type QueueEntry } from '../../offline/queueEntry';
import { selectUnacknowledgedEntries } from '../../store/checkInQueueSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles/metrics';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { StatusIcon } from './StatusIcon';

function getAppearance({ outcome, refusal }: QueueEntry) {
  if (outcome) {
    return { icon: Stamp, tone: 'success' } as const;
  }
  if (refusal) {
    return { icon: CircleAlert, tone: 'danger' } as const;
  }
  return { icon: Clock, tone: 'points' } as const;
}

/** The check-ins that are pending, refused, or accepted without the user having seen the outcome. */
export function QueueEntryList() {
  const { t } = useTranslation('checkIn');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const entries = useAppSelector(selectUnacknowledgedEntries);
  const waitingReviews = useListStampReviewsQuery().data?.items;

  // Asking for a review dismisses the refusal, because Passport lists the request in its place.
  useEffect(() => {
    for (const { id, refusal, brewery } of entries) {
      if (refusal && waitingReviews?.some(review => review.breweryId === brewery.id)) {
        dispatch(acknowledgeEntry(id));
      }
    }
  }, [dispatch, entries, waitingReviews]);

  if (entries.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {entries.map(entry => (
        <Row key={entry.id} gap="none">
          <Column fill>
            <ListRow
              leading={<StatusIcon {...getAppearance(entry)} />}
              title={entry.brewery.name}
              description={describeEntryStatus(entry)}
              trailing={isPending(entry) ? undefined : null}
              onPress={() => navigation.navigate('CheckInResult', { checkInId: entry.id })}
            />
          </Column>
          {!isPending(entry) && (
            <IconButton
              icon={X}
              label={t('status.dismiss', { name: entry.brewery.name })}
              color="textMuted"
              background="none"
              onPress={() => dispatch(acknowledgeEntry(entry.id))}
              style={styles.dismissButton}
            />
          )}
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ dismissButton: { marginRight: -spacing.md } });
