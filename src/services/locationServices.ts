import type { Unsubscribe } from '../utils/emitter';
import type { Position } from '../utils/distance';

export interface PositionFix extends Position {
  accuracyM: number;
  isMocked: boolean;
}

/** `unavailable` means that location services are off or that no provider can answer. */
export type LocationFailure = 'denied' | 'unavailable' | 'timeout';

export interface PositionWatch {
  /** `precise` uses GPS. `coarse` also works with the approximate permission. */
  accuracy: 'precise' | 'coarse';
  onFix(fix: PositionFix): void;
  onFailure(failure: LocationFailure): void;
}

export interface LocationService {
  /** Reports fresh fixes until unsubscribed. It never prompts, and watches may overlap. */
  watchPosition(watch: PositionWatch): Unsubscribe;
}

export type PermissionName = 'location' | 'camera' | 'notifications';

/**
 * - `requestable`: a request shows the system prompt. Android reveals `blocked` only on a request.
 * - `approximate`: location is granted without precision.
 * - `blocked`: only the system settings can grant it.
 * - `unavailable`: the service is switched off or missing.
 */
export type PermissionStatus =
  | 'granted'
  | 'approximate'
  | 'requestable'
  | 'blocked'
  | 'unavailable';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** `locationServices` opens the system-wide switch where the platform allows it. */
  openSettings(page?: 'app' | 'locationServices'): Promise<void>;
}
