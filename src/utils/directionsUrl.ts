import type { Position } from './distance';

export interface Destination extends Position {
  name: string;
}

/** iOS opens Apple Maps. A geo: URI lets an Android user choose their maps app. */
export function buildDirectionsUrl({ lat, lng, name }: Destination, platform: string): string {
  if (platform === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lng}`;
  }
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}
