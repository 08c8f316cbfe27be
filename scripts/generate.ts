// Usage, from the project root: generate.ts [output_directory]
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { generateFiles, RESOURCE_DIRECTORY } from './keyboard/generateFiles';

const outputDirectory = process.argv[2] ?? '.';
const files = generateFiles();

rmSync(path.join(outputDirectory, RESOURCE_DIRECTORY), { recursive: true, force: true });
for (const [relativePath, content] of files) {
  const filePath = path.join(outputDirectory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}
console.log(`Wrote ${files.size} files`);
