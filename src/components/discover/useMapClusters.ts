import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import Supercluster from 'supercluster';
import type { Position } from '../../utils/distance';
import type { MapBounds } from '../../utils/mapBounds';
import type { BreweryMatch } from './useBrewerySearch';

/** The one or more breweries that a pin stands for. */
export interface MapCluster {
  id: string;
  position: Position;
  matches: BreweryMatch[];
}

const tileSizePixels = 256;
const clusterRadiusPixels = 38;
const minZoom = 2;
const maxZoom = 18;
/** Pins extend this fraction of the viewport beyond each edge, so a short pan needs no new ones. */
const overscanRatio = 0.25;

function buildClusterIndex(matches: BreweryMatch[]) {
  const options = { extent: tileSizePixels, radius: clusterRadiusPixels, minZoom, maxZoom };
  return new Supercluster<{ match: BreweryMatch }, {}>(options).load(
    matches.map(match => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [match.brewery.lng, match.brewery.lat] },
      properties: { match },
    })),
  );
}

/** Groups the matches in `viewport` for a map as wide as the window. */
export function useMapClusters(matches: BreweryMatch[], viewport: MapBounds): MapCluster[] {
  const { width } = useWindowDimensions();
  const index = useMemo(() => buildClusterIndex(matches), [matches]);

  return useMemo(() => {
    const { north, south, east, west } = viewport;
    const worldWidthPixels = (360 / (east - west)) * width;
    // Beyond maxZoom, supercluster would draw two breweries at one address on top of each other.
    const zoom = Math.min(Math.log2(Math.abs(worldWidthPixels) / tileSizePixels), maxZoom);
    const lngMargin = (east - west) * overscanRatio;
    const latMargin = (north - south) * overscanRatio;
    return index
      .getClusters([west - lngMargin, south - latMargin, east + lngMargin, north + latMargin], zoom)
      .map(({ geometry, properties }) => {
        const [lng, lat] = geometry.coordinates;
        const members =
          'cluster' in properties
            ? index.getLeaves(properties.cluster_id, Infinity).map(leaf => leaf.properties.match)
            : [properties.match];
        return {
          id: `${members[0].id}/${members.length}`,
          position: { lat, lng },
          matches: members,
        };
      });
  }, [index, viewport, width]);
}
