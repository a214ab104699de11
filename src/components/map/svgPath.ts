import { toPixelOffset, type Camera, type Point, type Size } from './camera';

/** Returns the `viewBox` of a canvas whose origin is its center. */
export function getCenteredViewBox({ width, height }: Size): string {
  return `${-width / 2} ${-height / 2} ${width} ${height}`;
}

/** Returns SVG path data for lines or rings, without the vertices that cannot affect the canvas. */
export function buildPathData(lines: Point[][], camera: Camera, canvasSize: Size): string {
  let pathData = '';
  for (const line of lines) {
    const offsets = line.map(point => toPixelOffset(point, camera));
    if (!areBeyondOneEdge(offsets, canvasSize)) {
      pathData += `M${cullVertices(offsets, canvasSize).map(formatPoint).join('L')}`;
    }
  }
  return pathData;
}

/** Removing a vertex changes only the triangle that it forms with its two neighbors. */
function cullVertices(offsets: Point[], canvasSize: Size): Point[] {
  const keptOffsets: Point[] = [];
  offsets.forEach((offset, index) => {
    const previous = keptOffsets.at(-1);
    const next = offsets.at(index + 1);
    if (!previous || !next || !areBeyondOneEdge([previous, offset, next], canvasSize)) {
      keptOffsets.push(offset);
    }
  });
  return keptOffsets;
}

function areBeyondOneEdge(offsets: Point[], { width, height }: Size): boolean {
  return (
    offsets.every(({ x }) => x < -width / 2) ||
    offsets.every(({ x }) => x > width / 2) ||
    offsets.every(({ y }) => y < -height / 2) ||
    offsets.every(({ y }) => y > height / 2)
  );
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns lines in map units, about `spacingPixels` apart, that stay fixed while the map pans. */
export function buildGridLines(camera: Camera, canvasSize: Size, spacingPixels: number): Point[][] {
  const spacing = 2 ** Math.round(Math.log2(spacingPixels * camera.unitsPerPixel));
  const radius = (Math.max(canvasSize.width, canvasSize.height) / 2) * camera.unitsPerPixel;
  const left = Math.floor((camera.x - radius) / spacing) * spacing;
  const top = Math.floor((camera.y - radius) / spacing) * spacing;
  const length = 2 * radius + spacing;
  const lines: Point[][] = [];
  for (let offset = 0; offset <= length; offset += spacing) {
    lines.push([
      { x: left + offset, y: top },
      { x: left + offset, y: top + length },
    ]);
    lines.push([
      { x: left, y: top + offset },
      { x: left + length, y: top + offset },
    ]);
  }
  return lines;
}
