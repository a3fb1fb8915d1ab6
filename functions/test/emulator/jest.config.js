// `npm run test:emulator` runs these tests inside `firebase emulators:exec`.
module.exports = {
  rootDir: '../../..',
  roots: ['<rootDir>/functions/test/emulator'],
  testTimeout: 120_000,
};
