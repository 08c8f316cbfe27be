import { listFiles } from '../native/projectFiles';
import {
  findApiUses,
  LOGGING_APIS,
  NETWORK_APIS,
  REQUIRED_REASON_APIS,
  WRITING_APIS,
} from './restrictedApis';

const SOURCE_PATTERNS = {
  kotlin: /\.kt$/,
  swift: /\.(swift|mm?)$/,
  typescript: /(?<!\.test)\.tsx?$/,
};

const IOS_KEYBOARD_DIRECTORIES = ['ios/KeyboardCore/Sources/KeyboardCore', 'ios/KeyhueKeyboard'];

const KEYBOARD_DIRECTORIES = [
  ['android/keyboard-core/src/main', 'kotlin'],
  ['android/app/src/main/java/app/keyhue/keyboard', 'kotlin'],
  ...IOS_KEYBOARD_DIRECTORIES.map(directory => [directory, 'swift']),
];

const APP_DIRECTORIES = [
  ['src', 'typescript'],
  ['android/app/src/main/java', 'kotlin'],
  ['android/keyboard-core/document-storage/src/main', 'kotlin'],
  ['ios/Keyhue', 'swift'],
  ['ios/KeyboardCore/Sources/DocumentStorage', 'swift'],
];

function listSources(directory: string, language: string): string[] {
  return listFiles(directory, SOURCE_PATTERNS[language]);
}

describe.each([...KEYBOARD_DIRECTORIES, ...APP_DIRECTORIES])('%s', (directory, language) => {
  it('has no network call', () => {
    expect(findApiUses(listSources(directory, language), NETWORK_APIS[language])).toEqual([]);
  });

  it('has no logging call', () => {
    expect(findApiUses(listSources(directory, language), LOGGING_APIS[language])).toEqual([]);
  });
});

it.each(KEYBOARD_DIRECTORIES)('%s writes nothing', (directory, language) => {
  expect(findApiUses(listSources(directory, language), WRITING_APIS[language])).toEqual([]);
});

it.each(IOS_KEYBOARD_DIRECTORIES)('%s uses no required-reason API', directory => {
  expect(findApiUses(listSources(directory, 'swift'), REQUIRED_REASON_APIS)).toEqual([]);
});
