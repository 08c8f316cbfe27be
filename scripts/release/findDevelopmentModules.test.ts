import { findDevelopmentModules } from './findDevelopmentModules';

it.each(['dev/sampleData.ts', 'test/fakeStorage.ts', 'src/App.test.tsx'])(
  'reports %s',
  filePath => {
    expect(findDevelopmentModules([`/keyhue/${filePath}`], '/keyhue')).toEqual([filePath]);
  },
);

it.each(['index.js', 'src/domain/typing-test/score.ts', 'node_modules/library/dev/index.js'])(
  'accepts %s',
  filePath => {
    expect(findDevelopmentModules([`/keyhue/${filePath}`], '/keyhue')).toEqual([]);
  },
);

it('accepts a checkout inside a directory named dev', () => {
  expect(findDevelopmentModules(['/home/dev/keyhue/index.js'], '/home/dev/keyhue')).toEqual([]);
});
