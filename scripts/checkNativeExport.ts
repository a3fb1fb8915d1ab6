import { readBundledSources } from './readBundledSources';

const DEVELOPMENT_SOURCE = /^\/?(dev|functions|e2e|test|scripts)\//;

for (const platform of ['android', 'ios']) {
  const sources = readBundledSources(platform);
  // Proves that source paths are relative to the project root, as DEVELOPMENT_SOURCE assumes.
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
