import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, Text, TextPath } from 'react-native-svg';
import type { TimeZone } from '../../lib/api/generated/endpoints';
import { useTheme } from '../../styles/theme';
import { headingFontFamily } from '../../styles/typography';
import { formatDate } from '../../utils/dateFormat';
import { Motif } from './Motif';
import { pickById } from './pickById';
import { buildArcPath, buildPolygonPath, buildScallopedPath, centeredViewBox } from './shapes';
import { fitTextToArc, letterSpacingEm, shortenBreweryName } from './stampText';

const frames = [
  <Circle r={47} strokeWidth={2.2} />,
  <Circle r={47} strokeWidth={2.8} strokeDasharray="0.1 4.82" strokeLinecap="round" />,
  <Path d={buildPolygonPath(48.8, 8)} strokeWidth={2} strokeLinejoin="round" />,
  <Path d={buildScallopedPath(47, 1.3, 22)} strokeWidth={2} />,
];
const tiltsInDegrees = [-8, -6, -4, -2, 2, 4, 6, 8];
const nameArc = {
  path: buildArcPath(30.5, -0.36, 0.36),
  arcLength: 112,
  minFontSize: 5.5,
  maxFontSize: 9.5,
};
const cityArc = {
  path: buildArcPath(36.5, 0.7, 0.3),
  arcLength: 62,
  minFontSize: 4.2,
  maxFontSize: 7,
};

interface StampArtworkProps {
  breweryId: string;
  name: string;
  city: string;
  /** Without it the stamp has no date. */
  stampedAt?: string;
  timeZone?: TimeZone;
  size: number;
}

function ArcText({ text, arc }: { text: string; arc: typeof nameArc }) {
  const pathId = useId().replace(/\W/g, '');
  const { text: fittedText, fontSize } = fitTextToArc(text, arc);
  return (
    <>
      <Defs>
        <Path id={pathId} d={arc.path} />
      </Defs>
      <Text
        fontFamily={headingFontFamily}
        fontSize={fontSize}
        letterSpacing={fontSize * letterSpacingEm}
        textAnchor="middle"
      >
        <TextPath href={`#${pathId}`} startOffset="50%">
          {fittedText}
        </TextPath>
      </Text>
    </>
  );
}

/** The brewery's ID selects the frame, color, motif and tilt. */
export const StampArtwork = memo(
  ({ breweryId, name, city, stampedAt, timeZone, size }: StampArtworkProps) => {
    const { t } = useTranslation();
    const color = pickById(breweryId, 'color', useTheme().stampColors);
    const rotate = `${pickById(breweryId, 'tilt', tiltsInDegrees)}deg`;
    const motifOffset = stampedAt ? size * 0.13 : 0;
    return (
      <View
        accessible
        role="img"
        aria-label={t('artwork.stamp', { name })}
        style={{ width: size, height: size, transform: [{ rotate }] }}
      >
        <Svg width={size} height={size} viewBox={centeredViewBox}>
          <G fill="none" stroke={color}>
            {pickById(breweryId, 'frame', frames)}
            <Circle r={42} strokeWidth={0.9} />
            <Circle r={26} strokeWidth={0.8} />
          </G>
          <G fill={color}>
            <ArcText text={shortenBreweryName(name)} arc={nameArc} />
            <ArcText text={city} arc={cityArc} />
            {stampedAt && (
              <Text y={14} fontFamily={headingFontFamily} fontSize={5.6} textAnchor="middle">
                {formatDate(stampedAt, 'full', timeZone).replace(',', '').toUpperCase()}
              </Text>
            )}
          </G>
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.motif, { paddingBottom: motifOffset }]}>
          <Motif breweryId={breweryId} size={size * (stampedAt ? 0.24 : 0.3)} color={color} />
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({ motif: { alignItems: 'center', justifyContent: 'center' } });
