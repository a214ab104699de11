import type { Position } from '../utils/distance';
import type { MapBounds } from '../utils/mapBounds';
import type { WallClockTime } from '../utils/timeZone';

export interface MapPin {
  id: string;
  position: Position;
  /** `stamped` is amber. `visitor` is the blue dot of a person's position. */
  kind: 'default' | 'stamped' | 'cluster' | 'visitor';
  /** A stop number or a cluster's count, shown instead of the icon. */
  text?: string;
  accessibilityLabel: string;
  isSelected?: boolean;
}

/** A map fills its parent. */
export interface MapProps {
  accessibilityLabel: string;
  pins: MapPin[];
  /** The area to fit, with padding. The map moves whenever this object's identity changes. */
  focusBounds: MapBounds;
  line?: Position[];
  circle?: { center: Position; radiusMeters: number };
  /** Enables pan and zoom. */
  isInteractive?: boolean;
  onPinPress?(pinId: string): void;
  onMapPress?(position: Position): void;
  /** Called with the visible area after layout and after each move. */
  onViewportChange?(bounds: MapBounds): void;
}

/** A scanner fills its parent and needs the camera permission. It reports one code per mount. */
export interface CodeScannerProps {
  onScan(text: string): void;
}

/** Mounting a picker opens it. It calls one callback, and the caller then unmounts it. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: WallClockTime;
  onConfirm(value: WallClockTime): void;
  onCancel(): void;
}
