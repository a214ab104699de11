import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import type { Brewery } from '../../lib/api/generated/endpoints';
import type { PositionFix } from '../../services/locationServices';
import { useTheme } from '../../styles/theme';
import { measureMeters } from '../../utils/distance';
import { Motif } from '../artwork/Motif';

interface RangeDiagramProps {
  brewery: Brewery;
  fix: PositionFix | undefined;
  maxDistanceM: number;
}

const maxSize = 196;
// The radii are in the units of the view box, which is 200 wide.
const inRangeRadius = 92;
const outOfRangeRadius = 64;
const maxDotOffset = 84;
const maxAccuracyRadius = 60;

function computeBearingRadians(brewery: Brewery, fix: PositionFix): number {
  const eastDegrees = (fix.lng - brewery.lng) * Math.cos((brewery.lat * Math.PI) / 180);
  return Math.atan2(eastDegrees, fix.lat - brewery.lat);
}

/** Shows the visitor against the check-in circle, north up. Out of range it is not to scale. */
export function RangeDiagram({ brewery, fix, maxDistanceM }: RangeDiagramProps) {
  const { colors } = useTheme();
  const size = Math.min(maxSize, useWindowDimensions().height * 0.235);
  const distanceRatio = fix ? measureMeters(fix, brewery) / maxDistanceM : 0;
  const rangeRadius = distanceRatio > 1 ? outOfRangeRadius : inRangeRadius;
  const dotOffset = Math.min(distanceRatio * inRangeRadius, maxDotOffset);
  const bearing = fix ? computeBearingRadians(brewery, fix) : 0;
  const dotCenter = { cx: dotOffset * Math.sin(bearing), cy: -dotOffset * Math.cos(bearing) };
  const accuracyRadius = 12 + ((fix?.accuracyM ?? 0) / maxDistanceM) * rangeRadius;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle
          r={rangeRadius}
          fill={colors.primaryTint}
          stroke={colors.primary}
          strokeWidth={1.6}
          strokeDasharray="4 4"
        />
        <Circle r={25} fill={colors.primary} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.motif]}>
        <Motif breweryId={brewery.id} size={size * 0.15} color={colors.onPrimary} strokeWidth={2} />
      </View>
      {fix && (
        <Svg width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
          <G fill={colors.position}>
            <Circle
              {...dotCenter}
              r={Math.min(accuracyRadius, maxAccuracyRadius, 100 - dotOffset)}
              opacity={0.2}
            />
            <Circle {...dotCenter} r={7.5} stroke={colors.white} strokeWidth={3} />
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ motif: { alignItems: 'center', justifyContent: 'center' } });
