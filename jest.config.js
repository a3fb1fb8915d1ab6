const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
// Expo's Babel preset lowers syntax for Hermes, which makes the content audit slow in Node.
const nodeTransform = { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] };

function createPlatformProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.tsx', ...(platform === 'ios' ? ['!**/*.android.test.tsx'] : [])],
    setupFiles: ['<rootDir>/test/setupNativeMocks.js'],
    moduleNameMapper,
  };
}

// *.test.ts covers pure modules in Node; *.test.tsx runs under both phone presets, and
// *.android.test.tsx under Android's alone.
module.exports = {
  testTimeout: 120_000,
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
