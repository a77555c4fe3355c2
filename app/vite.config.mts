import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React Native's libraries ship `.web` files of their own, and JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  root: 'web',
  plugins: [react()],
  define: { global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { outDir: '../dist', emptyOutDir: true, rolldownOptions: { moduleTypes } },
});
