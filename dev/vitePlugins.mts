import { readFileSync } from 'node:fs';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const SCRIPT_PATTERN = /\.[jt]sx?$/;
const WORKLET_PATTERN = /react-native-reanimated|react-native-worklets|['"]worklet['"]/;
const IMAGE_REQUIRE_PATTERN = /require\(['"]([^'"]+\.png)['"]\)/g;

/** Runs the worklets Babel plugin, as Metro does through babel.config.js. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'keyhue:worklets',
    enforce: 'pre',
    transform: {
      filter: { id: SCRIPT_PATTERN, code: WORKLET_PATTERN },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: JSON.stringify(result?.map) };
      },
    },
  };
}

/** Turns Metro's `require('image.png')` into a data URL. */
export function createImageRequirePlugin(): Plugin {
  return {
    name: 'keyhue:image-require',
    enforce: 'pre',
    transform: {
      filter: { id: SCRIPT_PATTERN, code: /\.png['"]\)/ },
      handler: (code, filename) => ({
        code: code.replace(IMAGE_REQUIRE_PATTERN, (_match, imagePath: string) => {
          const base64 = readFileSync(path.resolve(path.dirname(filename), imagePath), 'base64');
          return `'data:image/png;base64,${base64}'`;
        }),
        map: null,
      }),
    },
  };
}
