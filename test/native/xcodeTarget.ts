import path from 'node:path';
import { parse } from '@bacons/xcode/json';

import { listFiles, readText } from './projectFiles';

export const TARGET_NAMES = ['Keyhue', 'KeyhueKeyboard'] as const;
export const SOURCE_FILE_PATTERN = /\.(swift|mm?)$/;

const pbxproj = parse(readText('ios/Keyhue.xcodeproj/project.pbxproj'));
const objects: Record<string, any> = pbxproj.objects!;
const project = objects[pbxproj.rootObject!];

function getObjects(ids: string[] = []) {
  return ids.map(id => objects[id]);
}

function resolvePath(id: string): string {
  const { path: ownPath = '', sourceTree } = objects[id];
  if (sourceTree === 'BUILT_PRODUCTS_DIR') {
    return ownPath;
  }
  const parentId = Object.keys(objects).find(key => objects[key].children?.includes(id));
  const isRelativeToParent = sourceTree === '<group>' && parentId !== undefined;
  return path.join(isRelativeToParent ? resolvePath(parentId) : 'ios', ownPath);
}

function getOwnBuildSettings(owner, configurationName: string) {
  const configurations = getObjects(objects[owner.buildConfigurationList].buildConfigurations);
  return configurations.find(({ name }) => name === configurationName).buildSettings;
}

/** Returns what Xcode builds into a target. Paths are relative to the repository root. */
export function readXcodeTarget(targetName: (typeof TARGET_NAMES)[number]) {
  const target = getObjects(project.targets).find(({ name }) => name === targetName);
  const getBuildFiles = (phaseType: string) =>
    getObjects(target.buildPhases)
      .filter(phase => phase.isa === phaseType)
      .flatMap(phase => getObjects(phase.files));
  const getPaths = (phaseType: string) =>
    getBuildFiles(phaseType).map(({ fileRef }) => resolvePath(fileRef));
  const listSynchronizedFiles = (pattern: RegExp) =>
    (target.fileSystemSynchronizedGroups ?? []).flatMap(groupId => {
      const directory = resolvePath(groupId);
      const excludedPaths = getObjects(objects[groupId].exceptions)
        .flatMap(exception => exception.membershipExceptions)
        .map(fileName => path.join(directory, fileName));
      return listFiles(directory, pattern).filter(filePath => !excludedPaths.includes(filePath));
    });

  return {
    sourcePaths: [
      ...getPaths('PBXSourcesBuildPhase'),
      ...listSynchronizedFiles(SOURCE_FILE_PATTERN),
    ].sort(),
    resourcePaths: [
      ...getPaths('PBXResourcesBuildPhase'),
      ...listSynchronizedFiles(/\.(plist|xcprivacy)$/),
    ].sort(),
    embeddedPaths: getPaths('PBXCopyFilesBuildPhase'),
    linkedNames: getBuildFiles('PBXFrameworksBuildPhase').map(({ fileRef, productRef }) =>
      productRef ? objects[productRef].productName : resolvePath(fileRef),
    ),
    dependencyNames: getObjects(target.dependencies).map(({ target: id }) => objects[id].name),
    getBuildSettings: (configurationName: string) => ({
      ...getOwnBuildSettings(project, configurationName),
      ...getOwnBuildSettings(target, configurationName),
    }),
  };
}
