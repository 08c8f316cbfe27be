import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { renderIcons } from './renderIcons';

const outputDirectory = process.argv[2] ?? '.';

for (const [iconPath, png] of renderIcons()) {
  const outputPath = path.join(outputDirectory, iconPath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, png);
}
