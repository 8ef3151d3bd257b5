import { transformFileSync } from '@babel/core';
import { build, type Plugin, transform } from 'esbuild';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

export interface IosWidgetNode {
  type: string;
  props: {
    text?: string;
    destination?: string;
    value?: number;
    modifiers?: { $type: string }[];
    children?: unknown;
  };
}

type RenderLayout = (props: object, environment: object) => IosWidgetNode;

const BUNDLE_DIRECTORY = path.resolve('node_modules/expo-widgets/bundle');
const getStubPath = (name: string) => path.join(BUNDLE_DIRECTORY, `${name}-stub.ts`);

/** The stubs omit exports that @expo/ui imports, which esbuild accepts only from CommonJS. */
const commonJsStubsPlugin: Plugin = {
  name: 'commonjs-stubs',
  setup: ({ onLoad }) =>
    onLoad({ filter: /-stub\.ts$/ }, async (file) => {
      const source = readFileSync(file.path, 'utf8');
      return { contents: (await transform(source, { format: 'cjs', loader: 'ts' })).code };
    }),
};

/** Mirrors the stubs of expo-widgets/metro.config.js. The package's own script writes into node_modules. */
async function buildExtensionBundle(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(BUNDLE_DIRECTORY, 'index.ts')],
    bundle: true,
    write: false,
    plugins: [commonJsStubsPlugin],
    jsx: 'automatic',
    logLevel: 'error',
    define: { __DEV__: 'false' },
    external: ['react-native-reanimated', 'react-native-worklets'],
    alias: {
      expo: getStubPath('expo'),
      'expo-modules-core': getStubPath('expo-modules-core'),
      react: getStubPath('react'),
      'react/jsx-runtime': getStubPath('jsx-runtime'),
      'react-native': getStubPath('react-native'),
      'react-native/Libraries/Components/TextInput/TextInputState': getStubPath('react-native'),
    },
  });
  return outputFiles.map(({ text }) => text).join('\n');
}

/** Returns the layout string that a release build passes to `createWidget`. */
function compileLayout(): string {
  const caller = {
    name: 'metro',
    platform: 'ios',
    engine: 'hermes',
    isDev: false,
    supportsReactCompiler: true,
  };
  const result = transformFileSync('src/device/widgets/IosWidget.tsx', { caller });
  const context = { exports: { IosWidget: '' }, require: () => ({}) };
  vm.runInNewContext(result?.code ?? '', context);
  return context.exports.IosWidget;
}

/** Evaluates the compiled layout as the widget extension does: in a context without the app's modules. */
export async function loadIosWidget(): Promise<RenderLayout> {
  const context = vm.createContext({ require: () => ({}) });
  vm.runInContext(await buildExtensionBundle(), context);
  vm.runInContext(`globalThis.__expoWidgetLayout = ${compileLayout()}`, context);
  return context.__expoWidgetRender;
}
