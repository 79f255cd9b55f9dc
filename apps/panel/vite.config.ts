import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/panel/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  logLevel: 'warn',
  // The Content-Security-Policy allows no data: fonts.
  build: { assetsInlineLimit: 0 },
});
