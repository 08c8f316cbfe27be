import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentModules } from './findDevelopmentModules';

const OUTPUT_DIRECTORY = 'build/release';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Metro writes one section for each module. */
interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function buildBundle(platform: string, bundlePath: string, sourceMapPath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      // Xcode and Gradle also leave minification to hermesc.
      '--minify=false',
      `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function assertNoDevelopmentModules(sourceMapPath: string): void {
  const sourceMap: IndexSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sourceMap.sections.flatMap(section => section.map.sources);
  const modulePaths = findDevelopmentModules(sourcePaths, process.cwd());
  if (modulePaths.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${modulePaths.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  // -output-source-map moves the debug information out of the bytecode, as Gradle does.
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  buildBundle(platform, bundlePath, sourceMapPath);
  assertNoDevelopmentModules(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${bytecodePath}: ${Math.round(statSync(bytecodePath).size / 1024)} KiB of bytecode`);
}
