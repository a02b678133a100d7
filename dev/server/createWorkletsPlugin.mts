import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_LIBRARY_FILE =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|sortables|keyboard-controller)\/.*\.js$/;
const APP_COMPONENT_FILE = /\/src\/components\/.*\.tsx?$/;
const WORKLET_LIBRARY_IMPORT = /react-native-(reanimated|worklets|gesture-handler)/;

/** Applies the Babel plugin that babel-preset-expo applies in the phone build. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: async (code, filename) => {
      const isAppWorkletFile =
        APP_COMPONENT_FILE.test(filename) && WORKLET_LIBRARY_IMPORT.test(code);
      if (!isAppWorkletFile && !WORKLET_LIBRARY_FILE.test(filename)) return null;
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        presets: ['@babel/preset-typescript'],
        plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  };
}
