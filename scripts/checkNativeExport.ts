import { readFileSync } from 'node:fs';
import { formatLicenseModule, LICENSE_MODULE_PATH } from './licenses/licenseModule';
import { measureExport, PLATFORMS, readBundledSources, type Platform } from './nativeExport';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|functions|e2e|test|scripts)\//;
const MAX_BYTECODE_BYTES = 6_000_000;
const MAX_TOTAL_BYTES = 30_000_000;

function reportFault(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkSources(platform: Platform): void {
  const sources = readBundledSources(platform);
  // Proves that source paths are relative to the project root, as the pattern assumes.
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    reportFault(`The ${platform} bundle contains development code: ${developmentSources}`);
  } else {
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
}

function checkSize(label: string, byteCount: number, maxByteCount: number): void {
  console.log(`${label}: ${(byteCount / 1e6).toFixed(2)} MB (limit ${maxByteCount / 1e6} MB)`);
  if (byteCount > maxByteCount) reportFault(`${label}: ${byteCount} bytes exceed ${maxByteCount}`);
}

function checkLicenses(): void {
  // Git may check the file out with CRLF line ends.
  const committedModule = readFileSync(LICENSE_MODULE_PATH, 'utf8').replaceAll('\r\n', '\n');
  if (committedModule !== formatLicenseModule()) {
    reportFault(
      `${LICENSE_MODULE_PATH} differs from the bundles or NOTICE.md; run npm run licenses:generate`,
    );
  }
}

for (const platform of PLATFORMS) {
  checkSources(platform);
  const { bytecodeBytes, totalBytes } = measureExport(platform);
  checkSize(`${platform} bytecode`, bytecodeBytes, MAX_BYTECODE_BYTES);
  checkSize(`${platform} export with assets`, totalBytes, MAX_TOTAL_BYTES);
}
checkLicenses();
