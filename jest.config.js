const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
// SWC compiles faster than Expo's Babel preset, and its output runs faster in Node.
const swcTransformer = [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser: { syntax: 'typescript', tsx: true },
      transform: { react: { runtime: 'automatic' } },
    },
  },
];
const nodeTransform = { '\\.[jt]sx?$': swcTransformer };
// These modules need no Babel plugin under Jest. The phone presets compile all others.
const platformTransform = {
  '/src/(curriculum/.*|data/.*|.*\\.generated)\\.ts$': swcTransformer,
  '/node_modules/(@react-navigation/.*|react-native-reanimated)/lib/module/.*\\.js$':
    swcTransformer,
};

function createPlatformProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.tsx', ...(platform === 'ios' ? ['!**/*.android.test.tsx'] : [])],
    setupFiles: ['<rootDir>/test/setupNativeMocks.js'],
    transform: {
      ...platformTransform,
      // The preset's entry names no engine, so Babel would lower syntax that Hermes supports.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } },
      ],
    },
    moduleNameMapper,
  };
}

// *.test.ts covers pure modules in Node; *.test.tsx runs under both phone presets, and
// *.android.test.tsx under Android's alone.
module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      transform: nodeTransform,
      // A global lookup through Jest's sandbox is slow enough to dominate the geometry tests.
      sandboxInjectedGlobals: ['Math', 'JSON', 'Array', 'Object', 'Number', 'Infinity'],
      // The MP3 decoder ships only as ES modules.
      transformIgnorePatterns: [
        '/node_modules/(?!mpg123-decoder|@wasm-audio-decoders|simple-yenc)',
      ],
      moduleNameMapper,
    },
    {
      displayName: 'functions',
      roots: ['<rootDir>/functions/src'],
      testMatch: ['**/*.test.ts'],
      transform: nodeTransform,
      setupFilesAfterEnv: ['<rootDir>/functions/test/logCapture.ts'],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
