import { defineConfig } from 'vitest/config';

// Files that end in .test.tsx render screens and run under Jest: see mobile/jest.config.cjs.
export default defineConfig({
  test: {
    include: ['{domain,backend,mobile,dev,bench}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
