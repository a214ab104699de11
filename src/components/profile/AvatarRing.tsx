import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { buildScallopedPath, centeredViewBox } from '../artwork/shapes';
import { Column } from '../common/Layout';

const ringPath = buildScallopedPath(47, 1.2, 22);
const ringScale = 1.25;

/** Frames an avatar like a passport stamp. */
export function AvatarRing({ avatarSize, children }: PropsWithChildren<{ avatarSize: number }>) {
  const { colors } = useTheme();
  const size = avatarSize * ringScale;
  return (
    <Column aria-hidden align="center" justify="center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={centeredViewBox} style={StyleSheet.absoluteFill}>
        <Path d={ringPath} fill="none" stroke={colors.primary} strokeWidth={2} />
      </Svg>
      {children}
    </Column>
  );
}
