import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { createPdfEndpointPlugin } from './server/createPdfEndpointPlugin.mts';
import { createWorkletsPlugin } from './server/createWorkletsPlugin.mts';

// The .web extensions let libraries find their own browser files. The app has none.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: '../node_modules/.vite',
  plugins: [createWorkletsPlugin(), createPdfEndpointPlugin()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'process.env': JSON.stringify({ NODE_ENV: mode }),
  },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    entries: ['index.html'],
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [createWorkletsPlugin()] },
  },
  build: { outDir: '../build/preview', emptyOutDir: true, rolldownOptions: { moduleTypes } },
  server: { host: 'localhost' },
}));
