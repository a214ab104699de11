import { useMemo } from 'react';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import type { CheckIn, Region, Stamp } from '../../lib/api/generated/endpoints';
import {
  buildStampCells,
  computeRegionProgress,
  type RegionProgress,
  type StampCell,
} from './passportProgress';
import { stampColumnCount } from './StampGridRow';

export type PassportRow = { id: string } & (
  | { section: 'stamps'; cells: StampCell[]; isFirst: boolean; isLast: boolean }
  | { section: 'regions'; progress: RegionProgress }
  | { section: 'history'; checkIn: CheckIn }
);

export type PassportSection = PassportRow['section'];

function buildGridRows(cells: StampCell[]): PassportRow[] {
  const rowCount = Math.ceil(cells.length / stampColumnCount);
  return Array.from({ length: rowCount }, (_, index) => ({
    id: `stamps/${index}`,
    section: 'stamps',
    cells: cells.slice(index * stampColumnCount, (index + 1) * stampColumnCount),
    isFirst: index === 0,
    isLast: index === rowCount - 1,
  }));
}

/** Returns each section's rows for the passport's one list. `region` filters the stamp grid. */
export function usePassportRows(
  stamps: Stamp[] | undefined,
  checkIns: CheckIn[] | undefined,
  region: Region | undefined,
): Record<PassportSection, PassportRow[]> {
  const breweriesById = useBreweriesById();
  return useMemo(() => {
    const cells = buildStampCells(stamps ?? [], [...breweriesById.values()]);
    return {
      stamps: buildGridRows(region ? cells.filter(cell => cell.region === region) : cells),
      regions: computeRegionProgress(cells).map(progress => ({
        id: progress.region,
        section: 'regions',
        progress,
      })),
      history: (checkIns ?? []).map(checkIn => ({ id: checkIn.id, section: 'history', checkIn })),
    };
  }, [stamps, checkIns, breweriesById, region]);
}
