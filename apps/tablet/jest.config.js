const { readdirSync } = require('node:fs');
const path = require('node:path');

const FAKES = path.join(__dirname, 'src/testing/fakes');
const ES_MODULES = 'arktype|@ark|arkregex|@noble|uuid|@exodus|lucide-react-native|@gorhom|@shopify|uqr|pdfjs-dist';
const SOURCE = '\\.[jt]sx?$';
const BUNDLED = '\\.(ttf|wasm|jpg)$';

/** Each file in `fakes` stands in for the native package of the same name. */
const fakes = Object.fromEntries(
  readdirSync(FAKES).map((file) => [`^${path.parse(file).name}$`, path.join(FAKES, file)]),
);

function project(platform) {
  const { watchPlugins, maxWorkers, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SOURCE];
  const babel = [babelJest, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['**/*.native.test.tsx'],
    testEnvironment: '<rootDir>/src/testing/environment.mjs',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      [BUNDLED]: '<rootDir>/src/testing/bundled-file.js',
      ...preset.transform,
      [SOURCE]: babel,
      '\\.mjs$': babel,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) => pattern.replace('.pnpm', ES_MODULES)),
    moduleNameMapper: { ...fakes, ...preset.moduleNameMapper },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

// The app's timers, such as the sync's, would outlive the tests.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000, maxWorkers: 1, forceExit: true };
