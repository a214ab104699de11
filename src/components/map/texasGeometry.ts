import { listCities } from '../../utils/localities';
import { projectPosition, type Point } from './camera';
import { texasOutlineJson } from './generated/texasOutline';

interface EncodedGeometry {
  unitsPerDegree: number;
  stateRings: number[][];
  countyBorders: number[][];
}

export interface City {
  name: string;
  point: Point;
}

interface TexasGeometry {
  stateRings: Point[][];
  countyBorders: Point[][];
  /** Largest first. */
  cities: City[];
}

let cachedGeometry: TexasGeometry | undefined;

/** Returns the outlines and cities in map units. The first call decodes them. */
export function getTexasGeometry(): TexasGeometry {
  cachedGeometry ??= decodeGeometry(JSON.parse(texasOutlineJson));
  return cachedGeometry;
}

function decodeGeometry(encoded: EncodedGeometry): TexasGeometry {
  const { unitsPerDegree } = encoded;
  return {
    stateRings: encoded.stateRings.map(deltas => decodeLine(deltas, unitsPerDegree)),
    countyBorders: encoded.countyBorders.map(deltas => decodeLine(deltas, unitsPerDegree)),
    cities: listCities().map(city => ({ name: city.name, point: projectPosition(city) })),
  };
}

/** `deltas` is `[lng, lat, Δlng, Δlat, ...]`. */
function decodeLine(deltas: number[], unitsPerDegree: number): Point[] {
  const points: Point[] = [];
  const position = { lat: 0, lng: 0 };
  for (let index = 0; index < deltas.length; index += 2) {
    position.lng += deltas[index] / unitsPerDegree;
    position.lat += deltas[index + 1] / unitsPerDegree;
    points.push(projectPosition(position));
  }
  return points;
}
