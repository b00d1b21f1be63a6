/** Packages that ship source for Metro to compile. Compiling only these keeps a first run short. */
const uncompiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'uqr',
  'standard-navigation',
];

/** The preset's compiler, taught to turn import() into require(), since Jest cannot run the former. */
function transform(platform) {
  const scripts = '\\.[jt]sx?$';
  const [compiler, options] = require(`jest-expo/${platform}/jest-preset`).transform[scripts];
  return { [scripts]: [compiler, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }] };
}

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  // Tests of plain logic end in .ts and run under Vitest.
  testMatch: ['<rootDir>/**/*.test.tsx'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transform: transform(platform),
  transformIgnorePatterns: [
    `/node_modules/(?!${uncompiled.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    // Large, and compiled already.
    '/node_modules/(react-native/Libraries/Renderer/implementations/|expo/virtual/streams)',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // Generous, because a test's first render also compiles the modules that it loads lazily.
  testTimeout: 60_000,
};
