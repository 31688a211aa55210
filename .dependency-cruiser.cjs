/** The directories of src that each layer may import, besides itself and SHARED_CONTRACTS. */
const ALLOWED_LAYERS = {
  navigation: ['screens', 'components', 'hooks', 'store', 'theme', 'domain'],
  screens: ['components', 'hooks', 'store', 'photos', 'db', 'theme', 'domain'],
  hooks: ['components', 'store', 'db', 'theme', 'domain'],
  components: ['theme', 'domain'],
  store: ['photos', 'db', 'domain'],
  photos: ['db', 'domain'],
  db: ['domain'],
  theme: ['domain'],
  services: ['components', 'domain'],
  domain: [],
};

/** The service interfaces and the route parameter types. */
const SHARED_CONTRACTS = ['^src/services/[^/]+$', '^src/navigation/routes\\.ts$'];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-clipboard',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'react-native-view-shot',
];

const layerRules = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  name: `${layer}-layer`,
  comment: `src/${layer} may import only these layers: ${allowedLayers.join(', ') || 'none'}.`,
  from: { path: `^src/${layer}/` },
  to: {
    path: '^src/',
    pathNot: [`^src/(${[layer, ...allowedLayers].join('|')})/`, ...SHARED_CONTRACTS],
  },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'device-adapters',
    comment: 'Only index.ts imports the device adapters. Other code receives AppServices.',
    from: { path: '^src/', pathNot: '^src/services/device/' },
    to: { path: '^src/services/device/' },
  },
  {
    name: 'device-packages',
    comment: 'Only src/services/device imports storage, file and picker packages.',
    from: { pathNot: '^src/services/device/' },
    to: { path: `^node_modules/(${DEVICE_PACKAGES.join('|')})/` },
  },
  {
    name: 'no-react-in-logic',
    from: { path: '^src/(domain|db|photos)/' },
    to: { path: '^node_modules/(@?react|expo|styled-components|zustand)' },
  },
  {
    name: 'no-development-code',
    comment: 'The phone app contains no sample data, stand-in or fake.',
    from: {},
    to: { path: '^(dev|test|e2e|bench)/' },
  },
  { name: 'no-node-built-ins', from: {}, to: { dependencyTypes: ['core'] } },
];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
