import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { radii, screenMargin, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { StampArtwork } from '../artwork/StampArtwork';
import { shortenBreweryName } from '../artwork/stampText';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import type { StampCell } from './passportProgress';

export const stampColumnCount = 3;
const maxStampSize = 106;

interface StampGridRowProps {
  cells: StampCell[];
  isFirst: boolean;
  isLast: boolean;
  onPressCell(cell: StampCell): void;
}

/** One row of the stamp grid. Consecutive rows share one continuous background. */
export const StampGridRow = memo(({ cells, isFirst, isLast, onPressCell }: StampGridRowProps) => {
  const { t } = useTranslation(['passport', 'common']);
  const styles = useStyles();
  const gridWidth = useWindowDimensions().width - 2 * (screenMargin + spacing.sm);
  const size = Math.min(maxStampSize, gridWidth / stampColumnCount - spacing.xs);
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {cells.map((cell, columnIndex) => (
        // With the column as the key, the list reuses a row's views while scrolling.
        <Touchable
          key={columnIndex}
          aria-label={t(cell.stamp ? 'common:artwork.stamp' : 'stamps.unstamped', {
            name: cell.name,
          })}
          onPress={() => onPressCell(cell)}
          style={styles.cell}
        >
          {cell.stamp ? (
            <StampArtwork {...cell.stamp} name={cell.name} size={size} />
          ) : (
            <StampOutline name={cell.name} size={size - spacing.sm} />
          )}
        </Touchable>
      ))}
    </View>
  );
});

function StampOutline({ name, size }: { name: string; size: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.outline, { width: size, height: size, borderRadius: size / 2 }]}>
      <AppText
        variant="tag"
        color="textMuted"
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={1.2}
        style={styles.outlineName}
      >
        {shortenBreweryName(name)}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    // Covers the gap that QueryList leaves under each row.
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.passportBackground,
  },
  firstRow: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  cell: { width: `${100 / stampColumnCount}%`, alignItems: 'center', justifyContent: 'center' },
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  outlineName: { fontWeight: '400' },
}));
