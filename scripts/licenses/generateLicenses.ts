import { writeFileSync } from 'node:fs';
import { formatLicenseModule, LICENSE_MODULE_PATH } from './licenseModule';

writeFileSync(LICENSE_MODULE_PATH, formatLicenseModule());
