import babel from '@rolldown/plugin-babel';
import { defineConfig } from 'vite';

// `.web.*` selects the libraries' own browser implementations; this project has no such files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const createWorkletsPlugin = () =>
  babel({
    include:
      /react-native-(reanimated|worklets|reorderable-list|gesture-handler)\/.*\.js$/,
    exclude: [],
    plugins: ['react-native-worklets/plugin'],
  });

// react-native-confirmation-code-field ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin()],
  define: { __DEV__: String(command === 'serve'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions },
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      checks: { importIsUndefined: false, pluginTimings: false },
    },
  },
  preview: { port: Number(process.env.PREVIEW_PORT) },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT),
    strictPort: true,
    // The preview calls the API on its own origin, so the server needs no CORS settings.
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${process.env.API_PORT}`,
        rewrite: path => path.replace(/^\/api/, ''),
        ws: true,
      },
    },
  },
}));
