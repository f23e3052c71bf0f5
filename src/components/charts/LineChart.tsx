import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, fontFamilies } from '../../theme';

const EDGE_PADDING = 8;
const Y_AXIS_WIDTH = 38;
const X_AXIS_HEIGHT = 22;
const LABEL_STYLE = { fill: colors.textSecondary, fontSize: 11, fontFamily: fontFamilies.regular };

export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartSeries {
  /** Ordered by `x`. */
  points: ChartPoint[];
  color: string;
  hasArea?: boolean;
  hasEndDot?: boolean;
  isDashed?: boolean;
}

interface LineChartProps {
  /** The accessibility label, which should state what the chart shows. */
  label: string;
  /** Later series are drawn on top. */
  series: ChartSeries[];
  height?: number;
  /** Each defaults to the range of the points. */
  xDomain?: [number, number];
  yDomain?: [number, number];
  /** Puts low values at the top, as for pace. */
  isYInverted?: boolean;
  xTicks?: number[];
  /** Without a formatter, the axis is not drawn. */
  formatX?: (x: number) => string;
  formatY?: (y: number) => string;
  /** Makes the chart draggable. Receives the `x` under the finger, and null on release. */
  onScrub?: (x: number | null) => void;
  /** Draws the cursor at this `x`, so that several charts can share one. */
  cursorX?: number | null;
}

export function LineChart({
  label,
  series,
  height = 140,
  xDomain,
  yDomain,
  isYInverted,
  xTicks,
  formatX,
  formatY,
  onScrub,
  cursorX,
}: LineChartProps) {
  const [{ width }, handleLayout] = useLayoutSize();
  const [scrubbedX, setScrubbedX] = useState<number | null>(null);
  const points = series.flatMap((entry) => entry.points);
  const left = formatY ? Y_AXIS_WIDTH : EDGE_PADDING;
  const right = width - EDGE_PADDING;
  const bottom = height - (formatX ? X_AXIS_HEIGHT : 2);
  const xScale = scaleLinear(xDomain ?? findRange(points.map(({ x }) => x)), [left, right]).clamp(true);
  const yScale = scaleLinear(
    yDomain ?? findRange(points.map(({ y }) => y)),
    isYInverted ? [EDGE_PADDING, bottom] : [bottom, EDGE_PADDING],
  ).clamp(true);
  if (formatY && !yDomain) yScale.nice(3);

  const getX = (point: ChartPoint) => xScale(point.x);
  const getY = (point: ChartPoint) => yScale(point.y);
  const createLinePath = line(getX, getY).curve(curveMonotoneX);
  const createAreaPath = area(getX, bottom, getY).curve(curveMonotoneX);
  const activeX = cursorX ?? scrubbedX;

  const reportScrub = (x: number | null) => {
    setScrubbedX(x);
    onScrub?.(x);
  };
  // A horizontal drag scrubs; a vertical one is left to the scroll view.
  const scrubGesture = Gesture.Pan()
    .enabled(onScrub !== undefined)
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onBegin((event) => reportScrub(xScale.invert(event.x)))
    .onUpdate((event) => reportScrub(xScale.invert(event.x)))
    .onFinalize(() => reportScrub(null));

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View accessible role="img" aria-label={label} onLayout={handleLayout} style={{ height }}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {formatY &&
              yScale.ticks(3).map((tick) => (
                <Fragment key={tick}>
                  <Line x1={left} x2={right} y1={yScale(tick)} y2={yScale(tick)} stroke={colors.border} />
                  <SvgText x={0} y={yScale(tick) + 4} {...LABEL_STYLE}>
                    {formatY(tick)}
                  </SvgText>
                </Fragment>
              ))}
            {formatX &&
              (xTicks ?? xScale.ticks(4)).map((tick) => (
                <SvgText
                  key={tick}
                  x={xScale(tick)}
                  y={height - 4}
                  textAnchor={getTextAnchor(xScale(tick), width)}
                  {...LABEL_STYLE}
                >
                  {formatX(tick)}
                </SvgText>
              ))}
            {activeX !== null && (
              <Line
                x1={xScale(activeX)}
                x2={xScale(activeX)}
                y1={0}
                y2={bottom}
                stroke={colors.textSecondary}
              />
            )}
            {series.map((entry, index) => {
              const endPoint = entry.hasEndDot ? entry.points.at(-1) : undefined;
              const dot = activeX === null ? endPoint : findNearestPoint(entry.points, activeX);
              return (
                <Fragment key={index}>
                  {entry.hasArea && (
                    <Path d={createAreaPath(entry.points) ?? ''} fill={entry.color} fillOpacity={0.16} />
                  )}
                  <Path
                    d={createLinePath(entry.points) ?? ''}
                    fill="none"
                    stroke={entry.color}
                    strokeWidth={entry.isDashed ? 1.5 : 2.5}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                    strokeDasharray={entry.isDashed ? '4 5' : undefined}
                  />
                  {dot && (
                    <Circle
                      cx={getX(dot)}
                      cy={getY(dot)}
                      r={5.5}
                      fill={entry.color}
                      stroke={colors.surface}
                      strokeWidth={2}
                    />
                  )}
                </Fragment>
              );
            })}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

export function findNearestPoint<Point extends { x: number }>(points: Point[], x: number): Point | undefined {
  return points.reduce<Point | undefined>(
    (nearest, point) => (!nearest || Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest),
    undefined,
  );
}

/** Returns a range of non-zero length. */
function findRange(values: number[]): [number, number] {
  if (values.length === 0) return [0, 1];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return [min, max > min ? max : min + 1];
}

/** Keeps a label at the chart's edge inside it. */
function getTextAnchor(x: number, width: number): 'start' | 'middle' | 'end' {
  if (x < 2 * EDGE_PADDING) return 'start';
  return x > width - 2 * EDGE_PADDING ? 'end' : 'middle';
}
