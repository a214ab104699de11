import Route from 'lucide-react-native/icons/route';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import type { TrailStop } from '../../lib/api/generated/endpoints';
import { radii } from '../../styles/metrics';
import { defineStyles, useTheme } from '../../styles/theme';
import { getBoundsOf } from '../../utils/mapBounds';
import { Icon } from '../common/Icon';
import { fitCamera, projectPosition, toPixelOffset, type Size } from '../map/camera';
import { buildPathData, getCenteredViewBox } from '../map/svgPath';

const paddingPixels = 12;
const maxLargeDotCount = 8;

/** A trail's shape, with stamped stops in amber. */
export function TrailThumbnail({ stops, size }: { stops: TrailStop[]; size: Size }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const stamps = useStampsByBreweryId();
  const camera = fitCamera(getBoundsOf(stops), size, paddingPixels);
  const points = stops.map(projectPosition);
  return (
    <View aria-hidden style={[styles.tile, size]}>
      {stops.length === 0 ? (
        <Icon icon={Route} color="primary" size={24} />
      ) : (
        <Svg {...size} viewBox={getCenteredViewBox(size)}>
          <Path
            d={buildPathData([points], camera, size)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {stops.map(({ breweryId }, index) => {
            const { x, y } = toPixelOffset(points[index], camera);
            return (
              <Circle
                key={breweryId}
                cx={x}
                cy={y}
                r={stops.length > maxLargeDotCount ? 3 : 4.5}
                fill={stamps.has(breweryId) ? colors.highlight : colors.primary}
                stroke={colors.background}
              />
            );
          })}
        </Svg>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
}));
