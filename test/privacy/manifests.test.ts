import { existsSync } from 'node:fs';

import { dependencies } from '../../package.json';
import { readAndroidManifest, readPlist, readText, readXml } from '../native/projectFiles';
import { readXcodeTarget, TARGET_NAMES } from '../native/xcodeTarget';

describe('the Android release', () => {
  const mainManifest = readAndroidManifest('main');
  const releaseManifest = readAndroidManifest('release');
  const [application] = mainManifest.application;

  function listPermissions(manifest, mergeRule?: 'remove'): string[] {
    return (manifest['uses-permission'] ?? [])
      .filter(element => element['tools:node'] === mergeRule)
      .map(element => element['android:name']);
  }

  it('requests no permission', () => {
    expect([...listPermissions(mainManifest), ...listPermissions(releaseManifest)]).toEqual([]);
  });

  it('removes INTERNET from the merged manifest', () => {
    expect(listPermissions(releaseManifest, 'remove')).toContain('android.permission.INTERNET');
  });

  it('removes every permission that an autolinked library requests', () => {
    const libraryPermissions = Object.keys(dependencies)
      .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter(manifestPath => existsSync(manifestPath))
      .flatMap(manifestPath => listPermissions(readXml(manifestPath, 'manifest')));

    expect(listPermissions(releaseManifest, 'remove')).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  it('downloads no emoji font', () => {
    expect(application.provider[0]['meta-data']).toContainEqual({
      'android:name': 'androidx.emoji2.text.EmojiCompatInitializer',
      'tools:node': 'remove',
    });
  });

  it('disables backup', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the documents from %s', sectionName => {
    const rules = readXml(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
      'data-extraction-rules',
    );

    expect(rules[sectionName][0].exclude).toContainEqual({ domain: 'device_file', path: '.' });
  });
});

describe.each(TARGET_NAMES)('the iOS target %s', targetName => {
  const manifestPath = `ios/${targetName}/PrivacyInfo.xcprivacy`;

  it('bundles its privacy manifest', () => {
    expect(readXcodeTarget(targetName).resourcePaths).toContain(manifestPath);
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist(manifestPath)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('the iOS app', () => {
  it('declares why it lists the active keyboards', () => {
    expect(readPlist('ios/Keyhue/PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryActiveKeyboards',
      NSPrivacyAccessedAPITypeReasons: ['3EC4.1'],
    });
  });

  it('excludes the documents from backup', () => {
    expect(readText('ios/Keyhue/Modules/AppGroupStorage.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });
});
