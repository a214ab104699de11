import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { minTouchTarget, radii, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import type { Camera, Size } from './camera';
import type { Box } from './cityLabels';
import { getMetersPerPixel, getScaleBar } from './mapScale';

const scaleBarSize = { width: 72, height: 22 };
const zoomButtonsSize = { width: minTouchTarget, height: 2 * minTouchTarget };
const controlMargin = spacing.md;

/** Returns the areas that the controls cover, relative to the center of a map of `size`. */
export function getControlBoxes(size: Size, hasZoomButtons: boolean): Box[] {
  const getTopCornerBox = (controlSize: Size, xSign: number) => ({
    ...controlSize,
    x: xSign * ((size.width - controlSize.width) / 2 - controlMargin),
    y: controlMargin - (size.height - controlSize.height) / 2,
  });
  const scaleBarBox = getTopCornerBox(scaleBarSize, -1);
  return hasZoomButtons ? [scaleBarBox, getTopCornerBox(zoomButtonsSize, 1)] : [scaleBarBox];
}

export function ScaleBar({ camera }: { camera: Camera }) {
  const styles = useStyles();
  const { width, label } = getScaleBar(getMetersPerPixel(camera), scaleBarSize.width);
  return (
    <View aria-hidden style={styles.scaleBar}>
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
    top: controlMargin,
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
