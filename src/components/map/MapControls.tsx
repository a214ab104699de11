import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { minTouchTarget, radii, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { doBoxesOverlap, type Box } from './boxes';
import type { Camera, Point, Size } from './camera';
import { getMetersPerPixel, getScaleBar } from './mapScale';

const scaleBarSize = { width: 72, height: 22 };
const zoomButtonsSize = { width: minTouchTarget, height: 2 * minTouchTarget };
const controlMargin = spacing.md;

/** The signs of each corner's offset from the center of the map. */
const corners = {
  topLeft: { x: -1, y: -1 },
  topRight: { x: 1, y: -1 },
  bottomLeft: { x: -1, y: 1 },
};

function getCornerBox(controlSize: Size, mapSize: Size, corner: Point): Box {
  return {
    ...controlSize,
    x: corner.x * ((mapSize.width - controlSize.width) / 2 - controlMargin),
    y: corner.y * ((mapSize.height - controlSize.height) / 2 - controlMargin),
  };
}

export function getZoomButtonsBox(mapSize: Size): Box {
  return getCornerBox(zoomButtonsSize, mapSize, corners.topRight);
}

/**
 * Returns a corner that no pin covers, or undefined. An interactive map has one candidate, so that
 * the scale bar does not change corners during a pan.
 */
export function findScaleBarBox(
  mapSize: Size,
  pinBoxes: Box[],
  isInteractive: boolean,
): Box | undefined {
  const candidates = isInteractive ? [corners.topLeft] : [corners.topLeft, corners.bottomLeft];
  return candidates
    .map(corner => getCornerBox(scaleBarSize, mapSize, corner))
    .find(box => !pinBoxes.some(pinBox => doBoxesOverlap(box, pinBox)));
}

export function ScaleBar({ camera, box }: { camera: Camera; box: Box }) {
  const styles = useStyles();
  const { width, label } = getScaleBar(getMetersPerPixel(camera), scaleBarSize.width);
  return (
    <View aria-hidden style={[styles.scaleBar, { marginTop: box.y - box.height / 2 }]}>
      <View style={[styles.scaleLine, { width }]} />
      <AppText variant="tag" color="textMuted" allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

export function ZoomButtons({ onZoomIn, onZoomOut }: { onZoomIn(): void; onZoomOut(): void }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <View style={styles.zoomButtons}>
      <IconButton icon={Plus} label={t('zoomIn')} background="none" onPress={onZoomIn} />
      <Divider />
      <IconButton icon={Minus} label={t('zoomOut')} background="none" onPress={onZoomOut} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  scaleBar: {
    position: 'absolute',
    top: '50%',
    left: controlMargin,
    pointerEvents: 'none',
  },
  scaleLine: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textMuted },
  zoomButtons: {
    position: 'absolute',
    top: controlMargin,
    right: controlMargin,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
