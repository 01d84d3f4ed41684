const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Name prefixes of the packages that are published as ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'canonicalize',
  'd3-array',
  'internmap',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = transform[SOURCE_PATTERN];
  const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: [require.resolve('./test/requireContextPlugin.cjs')],
    caller: { ...caller, supportsReactCompiler: true },
  };
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: {
      // As in Metro, the React Compiler runs on the app's own source only.
      '/node_modules/.*\\.m?[jt]sx?$': [transformer, { presets: babelOptions.presets, caller }],
      [SOURCE_PATTERN]: [transformer, babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    // Its `exports` has only an `import` condition.
    moduleNameMapper: { '^canonicalize$': '<rootDir>/../node_modules/canonicalize/lib/canonicalize.js' },
    fakeTimers: { enableGlobally: true },
    setupFilesAfterEnv: ['<rootDir>/test/nativeModuleMocks.cjs'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, the first test of a run also waits for Babel to transform the lazily loaded modules.
  testTimeout: 180_000,
};
