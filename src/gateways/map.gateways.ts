import type { Coordinate } from '@outdo/domain';
import type { ComponentType } from 'react';

export type MapType = 'standard' | 'satellite';

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** `position` is the athlete or a chart's cursor; `pin` is a venue or a route in a list. */
  kind: 'start' | 'end' | 'position' | 'pin';
  /** The accessibility label of a marker that can be pressed. */
  label?: string;
  color?: string;
  isSelected?: boolean;
  onPress?: () => void;
}

export interface MapContent {
  /** Each route is one unbroken line. */
  routes?: Coordinate[][];
  /** Drawn faintly under `routes`, such as the trimmed part of a track. */
  mutedRoutes?: Coordinate[][];
  markers?: MapMarker[];
  /** Space that other views cover, which the camera keeps clear. */
  insets?: { top?: number; bottom?: number };
}

export interface MapViewProps extends MapContent {
  mapType: MapType;
  /** Whether the athlete can pan and zoom. */
  isInteractive: boolean;
  onLoad: () => void;
}

export interface MapGateways {
  /** Fills its parent and fits the camera to its content. Null in a build without a map key. */
  MapView: ComponentType<MapViewProps> | null;
}
