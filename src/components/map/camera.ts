import type { Position } from '../../utils/distance';
import { texasBounds, type MapBounds } from '../../utils/mapBounds';

/** A point in pixels, or in map units: Web Mercator, one unit per degree of longitude, y down. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The center of the view in map units, and its scale. */
export type Camera = { x: number; y: number; unitsPerPixel: number };

const radiansPerDegree = Math.PI / 180;
/** About 0.3 m per pixel. */
const minUnitsPerPixel = 0.000003;
/** Texas is about 110 pixels wide. */
const maxUnitsPerPixel = 0.12;

export function projectPosition({ lat, lng }: Position): Point {
  return { x: lng, y: -Math.asinh(Math.tan(lat * radiansPerDegree)) / radiansPerDegree };
}

/** Returns the offset of a map point from the center of the view, in pixels. */
export function toPixelOffset(point: Point, camera: Camera): Point {
  'worklet';
  return {
    x: (point.x - camera.x) / camera.unitsPerPixel,
    y: (point.y - camera.y) / camera.unitsPerPixel,
  };
}

export function toPosition(pixelOffset: Point, camera: Camera): Position {
  const y = camera.y + pixelOffset.y * camera.unitsPerPixel;
  return {
    lat: Math.atan(Math.sinh(-y * radiansPerDegree)) / radiansPerDegree,
    lng: camera.x + pixelOffset.x * camera.unitsPerPixel,
  };
}

export function isWithinSize(pixelOffset: Point, size: Size): boolean {
  return Math.abs(pixelOffset.x) <= size.width / 2 && Math.abs(pixelOffset.y) <= size.height / 2;
}

export function expandSize(size: Size, margin: number): Size {
  return { width: size.width + 2 * margin, height: size.height + 2 * margin };
}

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

function projectBounds({ north, south, east, west }: MapBounds) {
  return {
    topLeft: projectPosition({ lat: north, lng: west }),
    bottomRight: projectPosition({ lat: south, lng: east }),
  };
}

export function fitCamera(bounds: MapBounds, size: Size, padding: number): Camera {
  const { topLeft, bottomRight } = projectBounds(bounds);
  const { width, height } = expandSize(size, -padding);
  const unitsPerPixel = Math.max(
    (bottomRight.x - topLeft.x) / Math.max(width, 1),
    (bottomRight.y - topLeft.y) / Math.max(height, 1),
    minUnitsPerPixel,
  );
  return { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2, unitsPerPixel };
}

export function getVisibleBounds(camera: Camera, { width, height }: Size): MapBounds {
  const northWest = toPosition({ x: -width / 2, y: -height / 2 }, camera);
  const southEast = toPosition({ x: width / 2, y: height / 2 }, camera);
  return { north: northWest.lat, south: southEast.lat, east: southEast.lng, west: northWest.lng };
}

const panLimits = projectBounds(texasBounds);

/** Moves the map by `pixelDelta`. The center never moves farther outside the bounds of Texas. */
export function panCamera({ x, y, unitsPerPixel }: Camera, pixelDelta: Point): Camera {
  'worklet';
  const { topLeft, bottomRight } = panLimits;
  const nextX = x - pixelDelta.x * unitsPerPixel;
  const nextY = y - pixelDelta.y * unitsPerPixel;
  return {
    x: clampValue(nextX, Math.min(topLeft.x, x), Math.max(bottomRight.x, x)),
    y: clampValue(nextY, Math.min(topLeft.y, y), Math.max(bottomRight.y, y)),
    unitsPerPixel,
  };
}

/** Magnifies the map by `factor`, keeping the point at `pixelOffset` fixed. */
export function zoomCamera(camera: Camera, factor: number, pixelOffset: Point): Camera {
  'worklet';
  const unitsPerPixel = clampValue(
    camera.unitsPerPixel / factor,
    minUnitsPerPixel,
    Math.max(maxUnitsPerPixel, camera.unitsPerPixel),
  );
  const scaleChange = camera.unitsPerPixel - unitsPerPixel;
  return {
    x: camera.x + pixelOffset.x * scaleChange,
    y: camera.y + pixelOffset.y * scaleChange,
    unitsPerPixel,
  };
}
