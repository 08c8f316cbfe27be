import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EMOJI_CATEGORY_IDS } from '../../src/domain/keyboard/key';
import { readJson } from './readJson';

describe('npm run generate', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'keyhue-generate-'));

  beforeAll(() => {
    execFileSync(process.execPath, ['--import', 'tsx', 'scripts/generate.ts', outputDirectory]);
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it.each(['assets/keyboard', 'src/data'])('leaves no stale file in %s', directory => {
    const staleFileNames = readdirSync(path.join(outputDirectory, directory)).filter(fileName => {
      const expectedContent = readFileSync(path.join(outputDirectory, directory, fileName));
      return !expectedContent.equals(readFileSync(path.join(directory, fileName)));
    });

    expect(staleFileNames).toEqual([]);
  });

  it('writes every file in assets/keyboard', () => {
    expect(readdirSync('assets/keyboard')).toEqual(
      readdirSync(path.join(outputDirectory, 'assets/keyboard')),
    );
  });
});

describe('emoji resources', () => {
  const emojis = EMOJI_CATEGORY_IDS.flatMap(id => readJson(`assets/keyboard/emoji-${id}.json`));
  const texts = emojis.map(emoji => emoji.text);

  it('hold at least 1,500 emoji', () => {
    expect(texts.length).toBeGreaterThanOrEqual(1500);
  });

  it('hold each emoji once', () => {
    expect(new Set(texts).size).toBe(texts.length);
  });

  it.each(['✅', '❌', '🔥', '✨', '🤷', '💯'])('include %s', text => {
    expect(texts).toContain(text);
  });

  it('give five skin tones to each emoji that has any', () => {
    const toneCounts = emojis.filter(emoji => emoji.skinTones).map(emoji => emoji.skinTones.length);

    expect(new Set(toneCounts)).toEqual(new Set([5]));
  });
});

describe('letter model', () => {
  it('takes at most 300 KB', () => {
    expect(statSync('assets/keyboard/letter-model.bin').size).toBeLessThanOrEqual(300_000);
  });
});
