import { existsSync } from 'node:fs';
import path from 'node:path';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/styles/colors';
import { listFiles, readPlist, readText } from './projectFiles';
import { readXcodeTarget, SOURCE_FILE_PATTERN, TARGET_NAMES } from './xcodeTarget';

const IONICONS_PATH = 'node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
const FONT_PATHS = listFiles('assets/fonts', /\.ttf$/);

const app = readXcodeTarget('Keyhue');
const keyboard = readXcodeTarget('KeyhueKeyboard');

describe.each(TARGET_NAMES)('the %s target', targetName => {
  const target = readXcodeTarget(targetName);
  const buildSettings = target.getBuildSettings('Release');
  const infoPlist = readPlist(`ios/${buildSettings.INFOPLIST_FILE}`);

  it('compiles exactly the source files in its directory', () => {
    expect(target.sourcePaths).toEqual(listFiles(`ios/${targetName}`, SOURCE_FILE_PATTERN));
  });

  it('references only resources that exist', () => {
    expect(target.resourcePaths.filter(resourcePath => !existsSync(resourcePath))).toEqual([]);
  });

  it('does not copy Info.plist, which Xcode already writes', () => {
    expect(target.resourcePaths).not.toContain(`ios/${targetName}/Info.plist`);
  });

  it('bundles every font', () => {
    expect(target.resourcePaths).toEqual(expect.arrayContaining(FONT_PATHS));
  });

  it('registers every font and Ionicons', () => {
    const expectedNames = [...FONT_PATHS, IONICONS_PATH].map(fontPath => path.basename(fontPath));

    expect([...infoPlist.UIAppFonts].sort()).toEqual(expectedNames.sort());
  });

  it('is displayed as Keyhue', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Keyhue');
  });

  it.each(['Debug', 'Release'])('is entitled to the App Group in %s', configurationName => {
    const { CODE_SIGN_ENTITLEMENTS } = target.getBuildSettings(configurationName);

    expect(readPlist(`ios/${CODE_SIGN_ENTITLEMENTS}`)).toEqual({
      'com.apple.security.application-groups': ['group.app.keyhue'],
    });
  });

  it('uses the App Group that it is entitled to', () => {
    expect(target.sourcePaths.map(readText).join('\n')).toContain('"group.app.keyhue"');
  });
});

describe.each(['Debug', 'Release'])('the %s configuration', configurationName => {
  const appSettings = app.getBuildSettings(configurationName);
  const keyboardSettings = keyboard.getBuildSettings(configurationName);

  it('nests the identifier of the extension under that of the app', () => {
    expect(appSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.keyhue');
    expect(keyboardSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.keyhue.keyboard');
  });

  it('has the version of package.json', () => {
    expect(appSettings.MARKETING_VERSION).toBe(version);
  });

  it.each([
    'MARKETING_VERSION',
    'CURRENT_PROJECT_VERSION',
    'IPHONEOS_DEPLOYMENT_TARGET',
    'TARGETED_DEVICE_FAMILY',
  ])('gives both targets the same %s', settingName => {
    expect(keyboardSettings).toHaveProperty(settingName, appSettings[settingName]);
  });
});

describe('the app', () => {
  const infoPlist = readPlist('ios/Keyhue/Info.plist');

  it('builds the extension first', () => {
    expect(app.dependencyNames).toEqual(['KeyhueKeyboard']);
  });

  it('embeds the extension', () => {
    expect(app.embeddedPaths).toEqual(['KeyhueKeyboard.appex']);
  });

  it('links the pods and DocumentStorage', () => {
    expect(app.linkedNames).toEqual(['libPods-Keyhue.a', 'DocumentStorage']);
  });

  it('leaves Ionicons to its pod, because a second copy fails the build', () => {
    expect(app.resourcePaths).not.toContain(IONICONS_PATH);
  });

  it('starts the component that index.js registers', () => {
    expect(readText('ios/Keyhue/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
  });

  it('supports all four orientations', () => {
    expect(new Set(infoPlist.UISupportedInterfaceOrientations).size).toBe(4);
  });

  it('launches in the light or dark page colour', () => {
    const colorSet = `ios/Keyhue/Images.xcassets/${infoPlist.UILaunchScreen.UIColorName}.colorset`;

    const colors = JSON.parse(readText(`${colorSet}/Contents.json`)).colors.map(
      ({ appearances, color: { components } }) => [
        appearances?.[0].value ?? 'light',
        `#${components.red}${components.green}${components.blue}`.replace(/0x/g, ''),
      ],
    );

    expect(Object.fromEntries(colors)).toEqual({
      light: LIGHT_COLORS.page,
      dark: DARK_COLORS.page,
    });
  });
});

describe('the extension', () => {
  const { NSExtension } = readPlist('ios/KeyhueKeyboard/Info.plist');

  it('is a keyboard that may be given full access', () => {
    expect(NSExtension).toMatchObject({
      NSExtensionPointIdentifier: 'com.apple.keyboard-service',
      NSExtensionAttributes: { IsASCIICapable: true, RequestsOpenAccess: true },
    });
  });

  it('defines its principal class', () => {
    const className = NSExtension.NSExtensionPrincipalClass.replace('$(PRODUCT_MODULE_NAME).', '');

    expect(keyboard.sourcePaths.map(readText).join('\n')).toContain(
      `class ${className}: UIInputViewController`,
    );
  });

  it('links only KeyboardCore', () => {
    expect(keyboard.linkedNames).toEqual(['KeyboardCore']);
  });

  it.each(['assets/keyboard', IONICONS_PATH])('bundles %s', resourcePath => {
    expect(keyboard.resourcePaths).toContain(resourcePath);
  });
});

it.each(['DocumentStorage', 'KeyboardCore'])('the Swift package exports %s', productName => {
  expect(readText('ios/KeyboardCore/Package.swift')).toContain(`.library(name: "${productName}"`);
});
