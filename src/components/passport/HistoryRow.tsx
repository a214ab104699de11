import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import type { CheckIn } from '../../lib/api/generated/endpoints';
import { selectEntry } from '../../store/checkInQueueSlice';
import { useAppSelector } from '../../store/hooks';
import { radii, spacing } from '../../styles/metrics';
import { formatDate, formatTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { Cover } from '../artwork/Cover';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { PhotoSheet } from './PhotoSheet';
import { ShareCheckInSheet } from './ShareCheckInSheet';
import { useDeleteCheckIn } from './useDeleteCheckIn';

/** A former member is known only by its stamp. */
function useVisitedBrewery(id: string) {
  const member = useBreweriesById().get(id);
  const stamp = useStampsByBreweryId().get(id);
  return (
    member ?? {
      id,
      name: stamp?.breweryName ?? '',
      city: stamp?.city ?? '',
      timeZone: stamp?.timeZone,
    }
  );
}

export function HistoryRow({ checkIn }: { checkIn: CheckIn }) {
  const { t } = useTranslation('passport');
  const { id, breweryId, capturedAt, photoUrl, note } = checkIn;
  const brewery = useVisitedBrewery(breweryId);
  const { name, timeZone } = brewery;
  const deleteCheckIn = useDeleteCheckIn();
  const [openSheet, setOpenSheet] = useState<'share' | 'photo'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Surface padding="md" gap="sm">
      <Row gap="md">
        <IconTile id={breweryId} size={44} />
        <Column accessible gap="xxs" fill>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(
              formatDate(capturedAt, 'full', timeZone),
              formatTime(capturedAt, timeZone),
            )}
          </AppText>
        </Column>
      </Row>
      {photoUrl ? (
        <Touchable
          aria-label={t('history.viewPhoto', { name })}
          onPress={() => setOpenSheet('photo')}
        >
          <Cover id={breweryId} photoUrl={photoUrl} photoSize="small" style={styles.photo} />
        </Touchable>
      ) : null}
      {note ? <AppText variant="bodySmall">{note}</AppText> : null}
      <Row gap="none" style={styles.actions}>
        <HistoryTags checkIn={checkIn} />
        <IconButton
          icon={Share2}
          label={t('history.share', { name })}
          color="primary"
          onPress={() => setOpenSheet('share')}
        />
        <IconButton
          icon={Trash}
          label={t('history.delete', { name })}
          color="textMuted"
          onPress={() => deleteCheckIn(id, name)}
        />
      </Row>
      {openSheet === 'share' && (
        <ShareCheckInSheet checkIn={checkIn} brewery={brewery} onClose={closeSheet} />
      )}
      {openSheet === 'photo' && photoUrl ? (
        <PhotoSheet breweryName={name} photoUrl={photoUrl} onClose={closeSheet} />
      ) : null}
    </Surface>
  );
}

function HistoryTags({ checkIn: { id, isNewStamp, pointsAwarded } }: { checkIn: CheckIn }) {
  const { t } = useTranslation('passport');
  const isPhotoPending = useAppSelector(state => Boolean(selectEntry(state, id)?.photo));
  return (
    <Row gap="xs" fill wrap>
      {isNewStamp ? (
        <Tag label={t('history.newStamp', { points: pointsAwarded })} />
      ) : (
        <Tag tone="neutral" label={t('history.repeatVisit')} />
      )}
      {isPhotoPending && (
        <Tag tone="primary" icon={CloudUpload} label={t('history.photoPending')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { height: 170, borderRadius: radii.input },
  actions: { marginTop: -spacing.xs, marginBottom: -spacing.sm, marginRight: -spacing.sm },
});
