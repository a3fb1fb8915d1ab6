// Lets the emulator run the TypeScript sources without a build step.
require('tsx/cjs');

module.exports = require('./index.ts');
