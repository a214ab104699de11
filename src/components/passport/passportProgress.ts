import type { Badge, Brewery, Region, Stamp } from '../../lib/api/generated/endpoints';

/** One position in the stamp grid. */
export interface StampCell {
  breweryId: string;
  name: string;
  region: Region;
  /** Absent until the brewery is stamped. */
  stamp?: Stamp;
}

export interface RegionProgress {
  region: Region;
  stampCount: number;
  breweryCount: number;
}

/** A badge whose threshold was lowered below the count unlocks with the next stamp. */
export function countRemainingStamps(lockedBadge: Badge, stampCount: number): number {
  return Math.max(lockedBadge.threshold - stampCount, 1);
}

/** Returns the stamps, including those of former members, and then the unstamped members. */
export function buildStampCells(stamps: Stamp[], members: Brewery[]): StampCell[] {
  const stampedIds = new Set(stamps.map(stamp => stamp.breweryId));
  const stampedCells = stamps.map(stamp => ({
    breweryId: stamp.breweryId,
    name: stamp.breweryName,
    region: stamp.region,
    stamp,
  }));
  const unstampedCells = members
    .filter(brewery => !stampedIds.has(brewery.id))
    .map(({ id, name, region }) => ({ breweryId: id, name, region }));
  return [...stampedCells, ...unstampedCells];
}

/** Returns the regions that have a brewery, those with the most stamps first. */
export function computeRegionProgress(cells: StampCell[]): RegionProgress[] {
  const progressByRegion = new Map<Region, RegionProgress>();
  for (const { region, stamp } of cells) {
    const progress = progressByRegion.get(region) ?? { region, stampCount: 0, breweryCount: 0 };
    progress.breweryCount += 1;
    progress.stampCount += stamp ? 1 : 0;
    progressByRegion.set(region, progress);
  }
  return [...progressByRegion.values()].sort(
    (first, second) =>
      second.stampCount - first.stampCount || second.breweryCount - first.breweryCount,
  );
}
