import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import type { Trail } from '../../lib/api/generated/endpoints';
import type { EditableTrailList } from '../../store/trailEditsSlice';
import { buttonHeight, screenMargin, spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';
import { Column, Row } from '../common/Layout';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenFrame } from '../common/ScreenFrame';
import { AddStopButton } from './AddStopButton';
import { EditableStopRow } from './EditableStopRow';
import { TrailMenu } from './TrailMenu';
import { TrailOverview } from './TrailOverview';
import { TrailArtwork } from './TrailArtwork';
import { useDragGesture } from './useDragGesture';
import { useStopActions } from './useStopActions';

interface TrailEditorProps {
  list: EditableTrailList;
  trail: Trail;
  /** Shown above the map. */
  children?: ReactNode;
}

/** The first stop is fixed, so fewer stops have only one order. */
const minStopCountToShorten = 3;

/** The screen of a user's own trail, and of a featured trail for an admin. */
export function TrailEditor({ list, trail, children }: TrailEditorProps) {
  const { t } = useTranslation('trails');
  const { addStop, removeStop, moveStop, shortenTrail } = useStopActions(list, trail);
  const { dragGesture, isTouching } = useDragGesture();
  const { stops } = trail;

  return (
    <ScreenFrame
      title={trail.name}
      layout="fixed"
      actions={<TrailMenu list={list} trail={trail} />}
      footer={
        <Row wrap>
          <AddStopButton stops={stops} onAdd={addStop} style={styles.footerButton} />
          {stops.length >= minStopCountToShorten && (
            <Button
              label={t('edit.shorten')}
              icon={Shuffle}
              variant="outline"
              size="small"
              onPress={shortenTrail}
              style={styles.footerButton}
            />
          )}
        </Row>
      }
    >
      <ReorderableList
        data={stops}
        keyExtractor={stop => stop.breweryId}
        renderItem={({ index }) => (
          <EditableStopRow
            stops={stops}
            index={index}
            isTouching={isTouching}
            onMove={moveStop}
            onRemove={removeStop}
          />
        )}
        onReorder={({ from, to }) => moveStop(from, to)}
        panGesture={dragGesture}
        ListHeaderComponent={
          <Column style={styles.header}>
            <OfflineBanner message={t('edit.offline')} />
            {children}
            {stops.length > 0 && <TrailOverview stops={stops} />}
          </Column>
        }
        ListEmptyComponent={
          <EmptyView
            artwork={<TrailArtwork />}
            title={t('noStops.title')}
            message={t('noStops.message')}
          />
        }
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -screenMargin },
  content: { flexGrow: 1, paddingHorizontal: screenMargin },
  header: { paddingBottom: spacing.md },
  footerButton: { flexGrow: 1, minHeight: buttonHeight, paddingHorizontal: spacing.md },
});
