import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { renderIcons } from './renderIcons';

for (const [path, png] of renderIcons()) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, png);
}
