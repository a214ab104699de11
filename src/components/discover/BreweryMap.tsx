import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import type { MapPin } from '../../services/nativeViews';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import { useServices } from '../../services/ServicesContext';
import { screenMargin, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { measureMeters } from '../../utils/distance';
import { getBoundsOf } from '../../utils/mapBounds';
import { joinDetails } from '../../utils/text';
import { BreweryRow } from '../brewery/BreweryRow';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/Layout';
import { OfflineBanner } from '../common/OfflineBanner';
import type { SearchResultsProps } from './searchResultsProps';
import { UnlistedHoursBanner } from './UnlistedHoursBanner';
import { useMapClusters, type MapCluster } from './useMapClusters';
import { useMapFocus } from './useMapFocus';

/** Zooming cannot separate breweries this close to their pin, so it opens a card for each. */
const sameAddressRadiusMeters = 40;
const minClusterSpanMeters = 100;

export function BreweryMap(props: SearchResultsProps) {
  const { matches, unlistedHoursCount, origin, onClearCriteria } = props;
  const { t } = useTranslation(['discover', 'brewery']);
  const styles = useStyles();
  const { PinMap } = useServices().views;
  const stampsByBreweryId = useStampsByBreweryId();
  const { focusBounds, fitBounds, fitResults } = useMapFocus(props);
  const [viewport, setViewport] = useState(focusBounds);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const clusters = useMapClusters(matches, viewport);
  const selectedMatches = matches.filter(({ id }) => selectedIds.includes(id));

  function buildPin({ id, position, matches: members }: MapCluster): MapPin {
    const { brewery } = members[0];
    const isSelected = members.every(member => selectedIds.includes(member.id));
    if (members.length > 1) {
      const accessibilityLabel = t('map.cluster', { count: members.length, city: brewery.city });
      return {
        id,
        position,
        isSelected,
        accessibilityLabel,
        kind: 'cluster',
        text: String(members.length),
      };
    }
    const isStamped = stampsByBreweryId.has(brewery.id);
    const accessibilityLabel = joinDetails(brewery.name, isStamped && t('brewery:stamped'));
    return {
      id,
      position,
      isSelected,
      accessibilityLabel,
      kind: isStamped ? 'stamped' : 'default',
    };
  }

  function selectBreweries(breweryIds: string[]) {
    Keyboard.dismiss();
    setSelectedIds(breweryIds);
  }

  function openPin(pinId: string) {
    const cluster = clusters.find(({ id }) => id === pinId);
    if (!cluster) {
      return;
    }
    const breweries = cluster.matches.map(match => match.brewery);
    if (
      breweries.every(
        brewery => measureMeters(cluster.position, brewery) <= sameAddressRadiusMeters,
      )
    ) {
      selectBreweries(breweries.map(brewery => brewery.id));
    } else {
      selectBreweries([]);
      fitBounds(getBoundsOf(breweries, minClusterSpanMeters));
    }
  }

  const pins = clusters.map(buildPin);
  if (origin.devicePosition) {
    pins.unshift({
      id: 'visitor',
      kind: 'visitor',
      position: origin.devicePosition,
      accessibilityLabel: t('map.visitor'),
    });
  }

  return (
    <View style={styles.container}>
      <PinMap
        accessibilityLabel={t('map.label')}
        pins={pins}
        focusBounds={focusBounds}
        isInteractive
        onPinPress={openPin}
        onMapPress={() => selectBreweries([])}
        onViewportChange={setViewport}
      />
      <Column gap="sm" justify="flex-end" style={styles.overlay}>
        <IconButton
          icon={LocateFixed}
          label={t('map.recenter')}
          color="primary"
          background="background"
          onPress={fitResults}
          style={styles.recenterButton}
        />
        {selectedMatches.length > 0 ? (
          <ScrollView alwaysBounceVertical={false} style={styles.cards}>
            <Column gap="sm">
              {selectedMatches.map(({ id, brewery, distanceMeters }) => (
                <BreweryRow key={id} brewery={brewery} distanceMeters={distanceMeters} />
              ))}
            </Column>
          </ScrollView>
        ) : (
          <UnlistedHoursBanner count={unlistedHoursCount} />
        )}
        {matches.length === 0 && (
          <Banner
            icon={SearchX}
            message={t('noMatches.title')}
            action={{ label: t('noMatches.clear'), onPress: onClearCriteria }}
          />
        )}
        <OfflineBanner />
      </Column>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  container: { flex: 1, marginHorizontal: -screenMargin },
  overlay: { position: 'absolute', inset: spacing.md, pointerEvents: 'box-none' },
  recenterButton: {
    alignSelf: 'flex-end',
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  cards: { flexGrow: 0, maxHeight: '50%' },
}));
