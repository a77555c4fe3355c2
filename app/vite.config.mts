import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig, type Rolldown } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

// React Native's libraries ship `.web` files of their own, and JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

// Libraries change less often than the app, so a browser keeps their chunks across releases.
const initialChunks: Rolldown.CodeSplittingGroup[] = [
  { name: 'react', test: /node_modules[\\/](react|react-dom|react-native-web)[\\/]/, tags: ['$initial'] },
  { name: 'libraries', test: /node_modules/, tags: ['$initial'] },
  // Without this group, each module that the screens share would become a small chunk.
  { name: 'app', tags: ['$initial'] },
];

// Absolute, because the dev entry reuses this configuration with another root.
const webDirectory = fileURLToPath(new URL('web', import.meta.url));

const pwaPlugin = VitePWA({
  strategies: 'injectManifest',
  srcDir: webDirectory,
  filename: 'service-worker.ts',
  injectRegister: 'script-defer',
  injectManifest: {
    rollupFormat: 'iife',
    globPatterns: ['**/*.{html,js,css,svg}', 'assets/inter-latin-wght-*.woff2'],
    // The service worker caches these large chunks on first use instead.
    globIgnores: ['assets/{datadog,WebMap,barcode-detector}*'],
  },
  devOptions: { enabled: true, type: 'module', navigateFallback: 'index.html' },
  manifest: {
    name: 'Grocer',
    short_name: 'Grocer',
    description: 'Order groceries from your local shop, or run the shop.',
    theme_color: '#f7f5f1',
    background_color: '#f7f5f1',
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-maskable.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
});

export default defineConfig({
  root: 'web',
  publicDir: `${webDirectory}/public`,
  plugins: [react(), pwaPlugin],
  define: { global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    // Without the worker as an entry, Vite discovers its dependencies late and reloads the page.
    entries: ['index.html', `${webDirectory}/service-worker.ts`],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    // Only MapLibre exceeds the default of 500 kB. It is one module, and loads with the first map.
    chunkSizeWarningLimit: 1100,
    rolldownOptions: { moduleTypes, output: { codeSplitting: { groups: initialChunks } } },
  },
});
