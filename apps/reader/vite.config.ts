import react from '@vitejs/plugin-react';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The server sends index.html for /r/<id> and every other file from /reader/.
  base: '/reader/',
  plugins: [react()],
  build: {
    // The content security policy forbids data: URLs.
    assetsInlineLimit: 0,
    rolldownOptions: {
      output: { codeSplitting: { groups: [{ name: 'react', test: /react-dom/ }] } },
    },
  },
  test: { environment: 'jsdom', setupFiles: 'src/test-utils/setup.ts' },
});
