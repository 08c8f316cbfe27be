import path from 'node:path';

const DEVELOPMENT_PATH_PATTERN = /^(dev|test|e2e|bench|scripts)\/|^src\/.*\.test\.tsx?$/;

/** Returns those of a source map's `sourcePaths` that must not ship, relative to `projectRoot`. */
export function findDevelopmentModules(sourcePaths: string[], projectRoot: string): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectRoot, sourcePath).split(path.sep).join('/'))
    .filter(relativePath => DEVELOPMENT_PATH_PATTERN.test(relativePath));
}
