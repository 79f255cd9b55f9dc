import type { Position } from '@semt/domain';

/** A centre and the visible span, in degrees. */
export interface MapRegion extends Position {
  latDelta: number;
  lngDelta: number;
}

interface MapMarker extends Position {
  id: string;
  /** Read by screen readers. */
  title: string;
  /** Drawn in the marker, for the stops of a route. */
  number?: number;
}

/** The map fills its parent. */
export interface MapViewProps {
  /** The camera moves here whenever the values change; in between, the user moves it freely. */
  region: MapRegion;
  markers: MapMarker[];
  selectedMarkerId?: string;
  polyline?: Position[];
  userPosition?: Position | null;
  /** False inside a scrolling screen, where the map must not capture drags. */
  isInteractive?: boolean;
  /** Height of whatever covers the bottom edge; the provider's legal notice stays above it. */
  bottomInset?: number;
  /** Receives undefined for a tap beside every marker. */
  onSelectMarker?: (markerId: string | undefined) => void;
  /** Called after the user has moved the map, not after a change of `region`. */
  onRegionChange?: (region: MapRegion) => void;
}
