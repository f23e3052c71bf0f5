export const clipColors = {
  zenith: '#10132B',
  sky: '#1C1B3A',
  horizon: '#43304F',
  valley: '#12142A',
  summit: '#35305C',
  contour: '#4C4A7C',
  indexContour: '#7C72B4',
  routeCore: '#FFB38A',
} as const;
