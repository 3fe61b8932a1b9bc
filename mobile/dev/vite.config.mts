import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin.mts';

const API_PATH_PATTERN =
  '^/(account|auth|blocks|borrowings|dev|discovery|friends|gestures|health|links|socket\\.io|sync)(/|\\?|$)';

// Libraries ship `.web.js` variants of their own files, and JSX in `.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const apiUrl =
  process.env.API_URL ?? `http://127.0.0.1:${process.env.PORT ?? 3000}`;

const server = {
  host: '127.0.0.1',
  port,
  strictPort: true,
  proxy: { [API_PATH_PATTERN]: { target: apiUrl, ws: true } },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  // One cache per port, so that concurrent previews do not overwrite each other's files.
  cacheDir:
    process.env.PREVIEW_CACHE_DIRECTORY ?? `../node_modules/.vite/${port}`,
  clearScreen: false,
  plugins: [createWorkletsPlugin(), react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    // Unminified code keeps the stack traces of failed tests readable.
    minify: false,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'],
      moduleTypes: MODULE_TYPES,
    },
  },
  server,
  preview: server,
}));
