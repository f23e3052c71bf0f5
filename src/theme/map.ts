export const mapColors = {
  land: '#1A1A26',
  road: '#2A293B',
  park: '#14291F',
  water: '#12264A',
  label: '#8484A0',
  contour: '#2B2B3E',
  satelliteLand: '#3A3B2E',
  satelliteRoad: '#585850',
  satellitePark: '#274A26',
} as const;
