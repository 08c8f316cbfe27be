// Usage, from the project root: generateLicenses.ts
import { writeFileSync } from 'node:fs';

import { buildLicenses, OUTPUT_PATH } from './buildLicenses';

writeFileSync(OUTPUT_PATH, buildLicenses());
console.log(`Wrote ${OUTPUT_PATH}`);
