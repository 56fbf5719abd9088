// Runs the worklets Babel plugin, as Metro does. Without it, animated styles
// and the bottom sheet's position silently never update.

import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_DIRECTORIES =
  /(packages\/mobile\/src|@gorhom\/bottom-sheet)\/.*\.[jt]sx?$/;
const WORKLET_MARKERS = /react-native-(reanimated|gesture-handler)|worklet/;

export function transformWorklets(): Plugin {
  return {
    name: 'transform-worklets',
    enforce: 'pre',
    transform: {
      filter: { id: WORKLET_DIRECTORIES, code: WORKLET_MARKERS },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}
