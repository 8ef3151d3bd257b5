// Each list is in dependency order: a module imports only modules that precede it, so no cycle can form.
const ENTITY_NAMES = [
  'category',
  'settings',
  'entitlement',
  'template',
  'certificate',
  'staged',
  'credential',
  'reminderSetting',
  'activity',
  'progress',
];
const FEATURE_NAMES = [
  'paywall',
  'extraction',
  'storage',
  'reminders',
  'widgets',
  'sync',
  'backup',
  'export',
  'csvImport',
  'capture',
  'activities',
  'review',
  'credentials',
  'dashboard',
  'shortcuts',
  'settings',
];

const createLayerZone = (layerName, forbiddenLayerNames) => ({
  target: `./src/${layerName}`,
  from: forbiddenLayerNames.map((name) => `./src/${name}`),
  message: `src/${layerName} must not import from: ${forbiddenLayerNames.join(', ')}.`,
});

const createOrderZones = (layerName, moduleNames) =>
  moduleNames.map((moduleName, index) => ({
    target: `./src/${layerName}/${moduleName}`,
    from: `./src/${layerName}`,
    except: moduleNames.slice(0, index + 1).map((name) => `./${name}`),
    message: `${layerName}/${moduleName} imports only modules that precede it in eslint.layers.mjs.`,
  }));

export const layerZones = [
  { target: './src', from: './dev', message: 'Only tests import from dev/.' },
  createLayerZone('shared', ['entities', 'features', 'app', 'device', 'runtime.ts']),
  createLayerZone('entities', ['features', 'app', 'device', 'runtime.ts']),
  createLayerZone('features', ['app', 'device', 'runtime.ts']),
  createLayerZone('device', ['entities', 'features', 'app', 'runtime.ts']),
  createLayerZone('app', ['device']),
  createLayerZone('App.tsx', ['device']),
  createLayerZone('StartupGate.tsx', ['device']),
  createLayerZone('runtime.ts', ['device']),
  ...createOrderZones('entities', ENTITY_NAMES),
  ...createOrderZones('features', FEATURE_NAMES),
];
