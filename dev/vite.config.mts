import { defineConfig } from 'vite';

import { createImageRequirePlugin, createWorkletsPlugin } from './vitePlugins.mts';

// Libraries ship their browser builds as .web files, so those extensions come first.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: String(mode === 'development') };
  const plugins = [createWorkletsPlugin(), createImageRequirePlugin()];
  return {
    root: import.meta.dirname,
    define,
    plugins,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins,
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 8000,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
  };
});
