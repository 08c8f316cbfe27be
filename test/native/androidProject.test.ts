import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/styles/colors';
import { listFiles, readAndroidManifest, readText, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/keyhue`;
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

const buildScript = readText('android/app/build.gradle');
const [application] = readAndroidManifest('main').application;
const [activity] = application.activity;
const [service] = application.service;

/** Returns the resources that one file defines, in the form `type/name`. */
function listDefinedResources(filePath: string): string[] {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') {
    return [`${resourceType}/${path.parse(filePath).name}`];
  }
  return Object.entries<any>(readXml(filePath, 'resources'))
    .filter(([, elements]) => Array.isArray(elements))
    .flatMap(([type, elements]) => elements.map(({ name }) => `${type}/${name}`));
}

describe('the Gradle build', () => {
  it.each(['applicationId', 'namespace'])('sets %s to app.keyhue', propertyName => {
    expect(buildScript).toContain(`${propertyName} "app.keyhue"`);
  });

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it('includes the keyboard-core build', () => {
    expect(readText('android/settings.gradle')).toContain('includeBuild("keyboard-core")');
  });

  it.each(['keyboard-core', 'document-storage'])('depends on %s', projectName => {
    expect(buildScript).toContain(`implementation("app.keyhue:${projectName}")`);
  });

  it('compiles the app and the core with the same Kotlin version', () => {
    const [, kotlinVersion] = readText('android/build.gradle').match(/kotlinVersion = (".+")/)!;

    expect(readText('android/keyboard-core/build.gradle.kts')).toContain(
      `kotlin("jvm") version ${kotlinVersion}`,
    );
  });

  it("packages the repository's assets directory", () => {
    expect(buildScript).toContain('assets.srcDirs += rootProject.file("../assets")');
  });

  it('has no committed signing key', () => {
    expect(execFileSync('git', ['ls-files', '*.keystore', '*.jks']).toString()).toBe('');
  });
});

describe('the app', () => {
  it.each([application, activity, service].map(element => element['android:name']))(
    'defines the manifest class %s',
    className => {
      const sourcePath = `${SOURCE_DIRECTORY}${className.replace(/\./g, '/')}.kt`;

      expect(readText(sourcePath)).toContain(`class ${path.parse(sourcePath).name}`);
    },
  );

  it('defines every resource that its XML and Kotlin files reference', () => {
    const definedResources = listFiles(RESOURCE_DIRECTORY, /\.\w+$/).flatMap(listDefinedResources);

    const referencedResources = listFiles(MAIN_DIRECTORY, /\.(xml|kt)$/)
      .flatMap(filePath => [...readText(filePath).matchAll(/(?:[">]@|[ (]R\.)(\w+)[/.](\w+)/g)])
      .map(([, type, name]) => `${type}/${name}`);

    expect(definedResources).toEqual(expect.arrayContaining(referencedResources));
  });

  it('starts the component that index.js registers', () => {
    expect(readText(`${SOURCE_DIRECTORY}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  it('receives keyboard insets instead of panning', () => {
    expect(activity['android:windowSoftInputMode']).toBe('adjustResize');
  });

  it.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])('has the design tokens in %s/colors.xml', (directoryName, expectedColors) => {
    const { color } = readXml(`${RESOURCE_DIRECTORY}/${directoryName}/colors.xml`, 'resources');

    expect(color).toEqual([
      { name: 'page_background', '#text': expectedColors.page },
      { name: 'link', '#text': expectedColors.link },
    ]);
  });

  it.each(['debug', 'debugOptimized'] as const)('can reach Metro in %s builds', sourceSet => {
    expect(readAndroidManifest(sourceSet)['uses-permission']).toEqual([
      { 'android:name': 'android.permission.INTERNET' },
    ]);
  });
});

describe('the keyboard service', () => {
  const inputMethod = readXml(`${RESOURCE_DIRECTORY}/xml/input_method.xml`, 'input-method');

  it('is an input method that only the system can bind', () => {
    expect(service).toMatchObject({
      'android:exported': 'true',
      'android:permission': 'android.permission.BIND_INPUT_METHOD',
      'intent-filter': [{ action: [{ 'android:name': 'android.view.InputMethod' }] }],
      'meta-data': [{ 'android:name': 'android.view.im', 'android:resource': '@xml/input_method' }],
    });
  });

  it('runs in its own process', () => {
    expect(service['android:process']).toBe(':keyboard');
  });

  it('does not use React Native', () => {
    const sourcePaths = listFiles(`${SOURCE_DIRECTORY}/keyboard`, /\.kt$/);

    expect(sourcePaths.filter(filePath => readText(filePath).includes('com.facebook'))).toEqual([]);
  });

  it('is available before the first unlock', () => {
    expect(service['android:directBootAware']).toBe('true');
  });

  it('supports the globe key', () => {
    expect(inputMethod['android:supportsSwitchingToNextInputMethod']).toBe('true');
  });

  it('is offered for password fields', () => {
    expect(inputMethod.subtype).toMatchObject([{ 'android:isAsciiCapable': 'true' }]);
  });
});
