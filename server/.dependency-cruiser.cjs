/** A feature imports only features of an earlier layer. */
const featureLayers = [
  ['cities'],
  ['users'],
  ['notifications', 'media'],
  ['auth', 'follows', 'leaderboards'],
  ['activities', 'venues'],
  ['segments', 'matches'],
  ['ratings'],
  ['challenges', 'rankings', 'opponents'],
  ['posts', 'messages', 'badges', 'statistics'],
  ['reports', 'account-deletion'],
];
const toDirectoryPattern = (features) => `^src/(${features.join('|')})/`;

const featureRules = featureLayers.flatMap((layer, layerIndex) =>
  layer.map((feature) => ({
    name: `${feature}-imports-earlier-layers`,
    severity: 'error',
    from: { path: `^src/${feature}/` },
    to: { path: toDirectoryPattern(featureLayers.slice(layerIndex).flat()), pathNot: `^src/${feature}/` },
  })),
);

const forbidImport = (name, fromPath, toPath) => ({
  name,
  severity: 'error',
  from: { path: fromPath },
  to: { path: toPath },
});

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbidImport('source-excludes-tooling', '^src/', '^(dev|test|benchmark)/'),
    forbidImport('domain-has-no-dependencies', '^packages/domain/', '^(?!packages/domain/)'),
    forbidImport('common-excludes-features', '^src/common/', toDirectoryPattern(featureLayers.flat())),
    forbidImport('controller-excludes-repository', '\\.controller\\.ts$', '\\.repository\\.ts$'),
    forbidImport('service-excludes-controller', '\\.service\\.ts$', '\\.controller\\.ts$'),
    forbidImport('repository-excludes-service', '\\.repository\\.ts$', '\\.(service|controller)\\.ts$'),
    ...featureRules,
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.ts$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'node', 'default'] },
  },
};
