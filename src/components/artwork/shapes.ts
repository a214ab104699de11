// Paths centered on the origin, for `centeredViewBox`.
export const centeredViewBox = '-50 -50 100 100';

function formatPoint(radius: number, turnFraction: number): string {
  const angle = turnFraction * 2 * Math.PI;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

/** A regular polygon with a vertex at the top. */
export function buildPolygonPath(radius: number, sideCount: number): string {
  const vertices = Array.from({ length: sideCount }, (_, index) =>
    formatPoint(radius, index / sideCount),
  );
  return `M${vertices.join('L')}Z`;
}

export function buildScallopedPath(
  radius: number,
  amplitude: number,
  scallopCount: number,
): string {
  const curveCount = scallopCount * 2;
  const curves = Array.from({ length: curveCount }, (_, index) => {
    const controlRadius = radius + (index % 2 === 0 ? 2 : -2) * amplitude;
    return `Q${formatPoint(controlRadius, (index + 0.5) / curveCount)} ${formatPoint(
      radius,
      (index + 1) / curveCount,
    )}`;
  });
  return `M${formatPoint(radius, 0)}${curves.join('')}Z`;
}

/** An arc between two fractions of a turn from the top. It runs clockwise when `to` is greater. */
export function buildArcPath(radius: number, from: number, to: number): string {
  const largeArcFlag = Number(Math.abs(to - from) > 0.5);
  return `M${formatPoint(radius, from)}A${radius} ${radius} 0 ${largeArcFlag} ${Number(
    to > from,
  )} ${formatPoint(radius, to)}`;
}
