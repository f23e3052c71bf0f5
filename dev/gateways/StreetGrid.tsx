import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import type { MapType } from '../../src/gateways/map.gateways';
import { mapColors } from '../../src/theme';

const BLOCK_SIZE = 30;
const STREETS = Array.from(
  { length: 40 },
  (_, index) => `M${(index - 20) * BLOCK_SIZE} -600v1200M-600 ${(index - 20) * BLOCK_SIZE}h1200`,
).join('');
const PARKS = 'M-60-60h90v120h-90zM120-210h60v60h-60zM-210 120h60v90h-60z';
const RIVER = 'M-260 260C-60 250 90 230 150 150S240 70 300 50';

/** An invented street plan with parks and a river. */
export const StreetGrid = memo(function StreetGrid({ mapType }: { mapType: MapType }) {
  const isSatellite = mapType === 'satellite';
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-195 -240 390 480"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect
        x={-600}
        y={-600}
        width={1200}
        height={1200}
        fill={isSatellite ? mapColors.satelliteLand : mapColors.land}
      />
      <G transform="rotate(-14)">
        <Path d={PARKS} fill={isSatellite ? mapColors.satellitePark : mapColors.park} />
        <Path d={STREETS} stroke={isSatellite ? mapColors.satelliteRoad : mapColors.road} strokeWidth={3.5} />
      </G>
      <Path d={RIVER} fill="none" stroke={mapColors.water} strokeWidth={44} />
    </Svg>
  );
});
