import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';

// Every path is relative to the repository root, which is Jest's working directory.

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Returns the root element. Attributes are strings, and child elements are arrays. */
export function readXml(filePath: string, rootName: string) {
  const shouldValidate = true;
  return xmlParser.parse(readText(filePath), shouldValidate)[rootName][0];
}

export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(filePath => path.join(directory, filePath))
    .filter(filePath => pattern.test(filePath))
    .sort();
}

export function readAndroidManifest(sourceSet: 'main' | 'debug' | 'debugOptimized' | 'release') {
  return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`, 'manifest');
}
