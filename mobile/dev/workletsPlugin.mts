import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/**
 * Runs the worklets Babel plugin, as Metro does, on the files that call a Reanimated hook.
 * The hooks read their dependencies from the closure that the plugin records.
 */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {
          include: /\.(js|tsx?)$/,
          exclude: /node_modules\/(\.vite|react-native-reanimated)\//,
        },
        code: /use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue)\(/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          retainLines: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}
