import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { apiPort, previewPort } from '../ports.mts';

// Libraries ship their browser implementations as .web.* files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

/** Without it, animation and drag fail silently in a production build. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, filename) {
    const isEligible =
      !filename.includes('node_modules') || filename.includes('/react-native-reorderable-list/');
    if (
      !isEligible ||
      !/\.[jt]sx?$/.test(filename) ||
      !/react-native-(reanimated|gesture-handler)|'worklet'/.test(source)
    ) {
      return null;
    }
    const result = await transformAsync(source, {
      filename,
      babelrc: false,
      configFile: false,
      retainLines: true,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? source, map: null };
  },
};

/** Set by the end-to-end tests, which run a production deployment beside the demo server. */
const productionApiPort = process.env.PRODUCTION_API_PORT;

function buildProxy(pathPrefix: string, port: number) {
  return {
    [`${pathPrefix}/`]: {
      target: `http://127.0.0.1:${port}`,
      ws: true,
      rewrite: (path: string) => path.slice(pathPrefix.length),
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  const serverOptions = {
    host: '127.0.0.1',
    port: previewPort,
    strictPort: true,
    proxy: {
      ...buildProxy('/api', apiPort),
      ...(productionApiPort && buildProxy('/production-api', Number(productionApiPort))),
    },
  };
  return {
    root: import.meta.dirname,
    cacheDir: '../../.cache/node_modules/vite',
    clearScreen: false,
    define,
    plugins: [workletsPlugin, react()],
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
        plugins: [workletsPlugin],
      },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: { moduleTypes },
    },
    server: serverOptions,
    preview: serverOptions,
  };
});
