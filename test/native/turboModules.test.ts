import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { codegenConfig } from '../../package.json';
import { listFiles, readText } from './projectFiles';

// No compiler sees the modules, so these tests compare their method signatures with codegen's.

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const ANDROID_MODULE_DIRECTORY = 'android/app/src/main/java/app/keyhue/modules';
const IOS_MODULE_DIRECTORY = 'ios/Keyhue/Modules';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'keyhue-codegen-'));

beforeAll(() => {
  execFileSync(process.execPath, [CODEGEN_SCRIPT, '-p', '.', '-t', 'all', '-o', outputDirectory]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readGeneratedFile(pattern: RegExp): string {
  return readText(listFiles(outputDirectory, pattern)[0]);
}

/** Returns each method as `name(Type, Type)`. `methodPattern` captures the name and the parameters. */
function listJvmSignatures(source: string, methodPattern: RegExp): string[] {
  return [...source.matchAll(methodPattern)].map(
    ([, name, parameters]) => `${name}(${parameters.match(/\b[A-Z]\w*/g)!.join(', ')})`,
  );
}

/** Returns the void instance methods, without whitespace. */
function listObjectiveCSignatures(source: string): string[] {
  return source.match(/^- \(void\)[^;{]+/gm)!.map(signature => signature.replace(/\s/g, ''));
}

describe.each(['KeyboardStatus', 'SharedStorage'])('%s', moduleName => {
  const specName = `Native${moduleName}Spec`;
  const kotlinSource = readText(`${ANDROID_MODULE_DIRECTORY}/${moduleName}Module.kt`);
  const objectiveCSource = readText(`${IOS_MODULE_DIRECTORY}/${moduleName}Module.mm`);

  it('implements the generated Java class', () => {
    const javaSpec = readGeneratedFile(new RegExp(`/${specName}\\.java$`));

    expect(listJvmSignatures(kotlinSource, /override fun (\w+)\(([^)]+)\)/g)).toEqual(
      listJvmSignatures(javaSpec, /abstract void (\w+)\(([^)]+)\)/g),
    );
  });

  it('is registered on Android', () => {
    expect(readText(`${ANDROID_MODULE_DIRECTORY}/KeyhuePackage.kt`)).toContain(
      `${specName}.NAME -> ${moduleName}Module(`,
    );
  });

  it('implements the generated Objective-C protocol', () => {
    const header = readGeneratedFile(/\/KeyhueSpecs\/KeyhueSpecs\.h$/);
    const [protocol] = header.match(new RegExp(`@protocol ${specName}[^@]+`))!;

    expect(listObjectiveCSignatures(objectiveCSource)).toEqual(listObjectiveCSignatures(protocol));
  });

  it('is registered on iOS', () => {
    const className = codegenConfig.ios.modulesProvider[moduleName];

    expect(objectiveCSource).toContain(`@interface ${className} : NSObject <${specName}>`);
  });
});

it('declares in Objective-C the selectors that AppGroupStorage exports from Swift', () => {
  const objectiveCSource = readText(`${IOS_MODULE_DIRECTORY}/SharedStorageModule.mm`);
  const swiftSource = readText(`${IOS_MODULE_DIRECTORY}/AppGroupStorage.swift`);

  const declaredSelectors = objectiveCSource
    .match(/^\+ \(void\)[^;]+/gm)!
    .map(declaration => declaration.match(/\w+:/g)!.join(''));

  expect(declaredSelectors).toEqual(swiftSource.match(/(?<=@objc\()(\w+:)+/g));
});
