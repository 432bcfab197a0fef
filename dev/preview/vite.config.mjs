import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

// The libraries ship their own .web files; the app has none.
const EXTENSIONS = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

const babelPlugin = {
  name: 'babel-jsx-and-worklets',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') && !id.includes('node_modules') && !id.startsWith('\0')
      ? transformAsync(code, {
          filename: id,
          configFile: false,
          sourceMaps: true,
          plugins: [
            ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
            'react-native-worklets/plugin',
          ],
        })
      : null,
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../../artifacts/vite',
  clearScreen: false,
  plugins: [babelPlugin],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // babelPlugin adds this import after the dependency scan.
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx', '.ttf': 'dataurl', '.png': 'dataurl' },
    },
  },
  build: {
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      '/api': {
        target: process.env.API_URL,
        ws: true,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
}));
