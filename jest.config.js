// Packages that ship only ES modules, which Jest has to transform.
const ES_MODULE_PACKAGES = [
  'fast-png',
  'github-slugger',
  'iobuffer',
  'lucide-react-native',
  'marked',
  'mime',
  'pretty-bytes',
].join('|');

const BABEL_PRESETS = ['expo/internal/babel-preset'];
const ROOTS = ['<rootDir>/src', '<rootDir>/engine', '<rootDir>/test'];

/** Rules, storage and use cases: `*.test.ts`. */
const logicProject = {
  displayName: 'logic',
  roots: ROOTS,
  testMatch: ['**/*.test.ts', '!**/src/adapters/**'],
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { presets: BABEL_PRESETS }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
};

/** Screens (`*.test.tsx`) and adapters, under the preset of one platform. */
function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const babelTransform = ['babel-jest', { ...babelOptions, presets: BABEL_PRESETS }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ROOTS,
    testMatch: ['**/*.test.tsx', '**/src/adapters/**/*.test.ts'],
    setupFiles: ['<rootDir>/test/setUpReactNative.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/unmountAfterEach.ts'],
    transform: {
      '\\.[jt]sx?$': babelTransform,
      '\\.mjs$': babelTransform,
      '\\.html$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm|', `.pnpm|${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  globalSetup: '<rootDir>/test/bundleEngineThread.ts',
  // The default leaves one core idle, which is half of a small CI machine.
  ...(process.env.CI && { maxWorkers: '100%' }),
  // The first screen test of each platform also transforms the whole app.
  testTimeout: 300_000,
  // react-query's garbage collection timers would keep Jest alive for a minute after the last test.
  forceExit: true,
};
