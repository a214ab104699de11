import Barrel from 'lucide-react-native/icons/barrel';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Hop from 'lucide-react-native/icons/hop';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import Wheat from 'lucide-react-native/icons/wheat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import type { Badge } from '../../lib/api/generated/endpoints';
import { badgeColors } from '../../styles/artworkColors';
import { useTheme } from '../../styles/theme';
import { headingFontFamily } from '../../styles/typography';
import { Icon } from '../common/Icon';
import { RemoteImage } from '../common/RemoteImage';
import { buildPolygonPath, centeredViewBox } from './shapes';

const hexagonPath = buildPolygonPath(45, 6);
const tiers = [
  { maxThreshold: 5, motif: Wheat },
  { maxThreshold: 10, motif: Barrel },
  { maxThreshold: 25, motif: Hop },
  { maxThreshold: 50, motif: Compass },
  { maxThreshold: 100, motif: Crown },
  { maxThreshold: Infinity, motif: Star },
];

interface BadgeArtworkProps {
  badge: Pick<Badge, 'name' | 'threshold' | 'iconUrl'>;
  isLocked?: boolean;
  size: number;
}

export function BadgeArtwork({
  badge: { name, threshold, iconUrl },
  isLocked,
  size,
}: BadgeArtworkProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tierIndex = tiers.findIndex(tier => threshold <= tier.maxThreshold);
  const motifSize = size * 0.26;
  return (
    <View
      accessible
      role="img"
      aria-label={t(isLocked ? 'artwork.lockedBadge' : 'artwork.badge', { name, count: threshold })}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox={centeredViewBox}>
        <Path
          d={hexagonPath}
          fill={isLocked ? colors.surface : badgeColors[tierIndex]}
          stroke={isLocked ? colors.border : colors.highlight}
          strokeWidth={8}
          strokeLinejoin="round"
        />
        <Text
          y={22}
          fill={isLocked ? colors.textMuted : colors.white}
          fontFamily={headingFontFamily}
          fontSize={threshold < 1000 ? 26 : 19}
          textAnchor="middle"
        >
          {String(threshold)}
        </Text>
      </Svg>
      <RemoteImage
        url={isLocked ? undefined : iconUrl}
        size="small"
        style={[styles.motif, { width: motifSize, height: motifSize, borderRadius: motifSize / 4 }]}
        fallback={
          <Icon
            icon={isLocked ? Lock : tiers[tierIndex].motif}
            size={motifSize * 0.92}
            color={isLocked ? 'textMuted' : 'highlight'}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  motif: { position: 'absolute', top: '20%', alignSelf: 'center' },
});
