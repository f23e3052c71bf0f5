/** A directory of src/ imports only itself and the directories after it. */
const layers = ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'models', 'utils'];

// Models and utilities are typed from the generated API types, which live among the services.
const API_TYPES = '^src/services/api\\.';

const layerRules = layers.slice(1).map((layer, index) => ({
  name: `${layer}-imports-later-layers`,
  severity: 'error',
  from: { path: `^src/${layer}/` },
  to: { path: `^src/(${layers.slice(0, index + 1).join('|')})/`, pathNot: API_TYPES },
}));

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'source-excludes-tooling', severity: 'error', from: {}, to: { path: '^(dev|test|e2e)/' } },
    {
      name: 'only-entry-point-imports-adapters',
      severity: 'error',
      from: { path: '^src/(?!adapters/)' },
      to: { path: '^src/adapters/' },
    },
    ...layerRules,
  ],
  options: {
    doNotFollow: { path: 'node_modules|^server/' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
  },
};
