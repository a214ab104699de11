import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trail } from '../../lib/api/generated/endpoints';
import { formatMiles } from '../../utils/distance';
import { measureRouteMeters } from '../../utils/route';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';
import { TrailThumbnail } from './TrailThumbnail';
import { useTrailProgress } from './useTrailProgress';

interface TrailTileProps {
  trail: Trail;
  /** Replaces the user's progress. */
  status?: ReactNode;
  onPress(): void;
}

const thumbnailSize = { width: 88, height: 72 };

export function TrailTile({ trail: { name, stops }, status, onPress }: TrailTileProps) {
  const { t } = useTranslation('trails');
  const { stampedCount, stampableCount, isComplete } = useTrailProgress(stops);
  const tag = status ?? (isComplete && <Tag label={t('complete')} icon={Check} />);
  return (
    <Surface padding="md" onPress={onPress}>
      <Row gap="md">
        <TrailThumbnail stops={stops} size={thumbnailSize} />
        <Column gap="xs" fill>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(
              t('stopCount', { count: stops.length }),
              stops.length > 1 && formatMiles(measureRouteMeters(stops)),
              !tag && stops.length > 0 && t('stampedCount', { count: stampedCount }),
            )}
          </AppText>
          {tag ? <Row>{tag}</Row> : <ProgressBar progress={stampedCount / stampableCount} />}
        </Column>
      </Row>
    </Surface>
  );
}
