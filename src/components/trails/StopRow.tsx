import Navigation from 'lucide-react-native/icons/navigation';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import type { TrailStop } from '../../lib/api/generated/endpoints';
import { radii, spacing } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { formatMiles, measureMeters } from '../../utils/distance';
import { joinDetails } from '../../utils/text';
import { OpenStatusText } from '../brewery/OpenStatusText';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, layoutStyles, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';

interface StopRowProps {
  stops: TrailStop[];
  index: number;
  /** Makes the number and the text a button. */
  buttonProps?: Omit<PressableProps, 'style' | 'children'>;
  /** The controls at the end of the row. */
  children: ReactNode;
}

export function StopRow({ stops, index, buttonProps, children }: StopRowProps) {
  const summary = <StopSummary stops={stops} index={index} />;
  return (
    <Surface padding="none" gap="none" style={styles.row}>
      <View style={layoutStyles.fill}>
        {buttonProps ? <Touchable {...buttonProps}>{summary}</Touchable> : summary}
      </View>
      {children}
    </Surface>
  );
}

function StopSummary({ stops, index }: Pick<StopRowProps, 'stops' | 'index'>) {
  const { t } = useTranslation('trails');
  const { colors } = useTheme();
  const stop = stops[index];
  const isStamped = useStampsByBreweryId().has(stop.breweryId);
  const brewery = useBreweriesById().get(stop.breweryId);
  const leg = index === 0 ? t('stop.start') : formatMiles(measureMeters(stops[index - 1], stop));
  const status = joinDetails(
    isStamped && t('stop.stamped'),
    stop.isFormerMember && t('stop.formerMember'),
  );
  const hoursOrCity = brewery?.hours ? <OpenStatusText brewery={brewery} /> : stop.city;
  return (
    <Row gap="md" style={styles.summary}>
      <View
        style={[styles.number, { backgroundColor: isStamped ? colors.highlight : colors.primary }]}
      >
        <AppText variant="label" color={isStamped ? 'brandBackground' : 'onPrimary'} align="center">
          {index + 1}
        </AppText>
      </View>
      <Column gap="none" fill>
        <AppText variant="label">{stop.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {`${leg} · `}
          {status || hoursOrCity}
        </AppText>
      </Column>
    </Row>
  );
}

export function DirectionsButton({ stop }: { stop: TrailStop }) {
  const { t } = useTranslation('trails');
  const { openDirections } = useExternalLinks();
  return (
    <IconButton
      icon={Navigation}
      label={t('stop.directionsTo', { name: stop.name })}
      color="primary"
      background="none"
      onPress={() => openDirections(stop)}
    />
  );
}

export function RemoveStopButton({ stop, onPress }: { stop: TrailStop; onPress(): void }) {
  const { t } = useTranslation('trails');
  return (
    <IconButton
      icon={CircleMinus}
      label={t('stop.remove', { name: stop.name })}
      color="textMuted"
      background="none"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  summary: { paddingVertical: spacing.md, paddingLeft: spacing.md },
  number: { minWidth: 31, padding: 5, borderRadius: radii.pill },
});
