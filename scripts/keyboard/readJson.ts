import { readFileSync } from 'node:fs';

/** Reads a large data file at run time, so that the type checker does not infer its type. */
export function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
