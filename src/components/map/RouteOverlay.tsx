import type { Coordinate } from '@outdo/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MapContent } from '../../gateways/map.gateways';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors } from '../../theme';
import { createProjection, findBounds, downsampleRoute } from '../../utils/mapGeometry';
import { Touchable } from '../ui';
import { MARKER_SIZE, MarkerShape } from './MarkerShape';

const LINE_STYLE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Draws routes and markers over its parent, scaled to fit. */
export function RouteOverlay({ color = colors.accent, ...content }: MapContent & { color?: string }) {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const { routes = [], mutedRoutes = [], markers = [], insets: { top = 0, bottom = 0 } = {} } = content;
  const bounds = findBounds(content);
  const margin = Math.min(28, width * 0.14);
  const frame = {
    x: margin,
    y: top + margin,
    width: width - 2 * margin,
    height: Math.max(1, height - top - bottom - 2 * margin),
  };
  const project = bounds && width > 0 ? createProjection(bounds, frame) : null;
  const lineWidth = width < 120 ? 2 : 4;

  const toPath = (lines: Coordinate[][]) =>
    lines
      .map((route) => {
        const positions = project ? downsampleRoute(route).map(project) : [];
        return positions
          .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
          .join('');
      })
      .join('');
  const routePath = toPath(routes);

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {project && (
        <Svg width={width} height={height}>
          <Path
            d={toPath(mutedRoutes)}
            stroke={colors.textSecondary}
            strokeOpacity={0.55}
            strokeWidth={lineWidth - 1}
            {...LINE_STYLE}
          />
          <Path
            d={routePath}
            stroke={color}
            strokeOpacity={0.2}
            strokeWidth={lineWidth * 2.6}
            {...LINE_STYLE}
          />
          <Path d={routePath} stroke={color} strokeWidth={lineWidth} {...LINE_STYLE} />
        </Svg>
      )}
      {project &&
        markers.map((marker) => {
          const { x, y } = project(marker.coordinate);
          const position = {
            position: 'absolute',
            left: x - MARKER_SIZE / 2,
            top: y - MARKER_SIZE / 2,
          } as const;
          return marker.onPress ? (
            <Touchable key={marker.id} aria-label={marker.label} onPress={marker.onPress} style={position}>
              <MarkerShape marker={marker} />
            </Touchable>
          ) : (
            <View
              key={marker.id}
              testID={`marker-${marker.id}`}
              style={[position, { pointerEvents: 'none' }]}
            >
              <MarkerShape marker={marker} />
            </View>
          );
        })}
    </View>
  );
}
