import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PNG } from 'pngjs';

import { listFiles, readText } from './projectFiles';

const ICON_SET_DIRECTORY = 'ios/Keyhue/Images.xcassets/AppIcon.appiconset';
/** Allows for rounding differences between processor architectures. */
const MAX_CHANNEL_DIFFERENCE = 8;

function readPng(filePath: string) {
  return PNG.sync.read(readFileSync(filePath));
}

function arePngsSimilar(firstPath: string, secondPath: string): boolean {
  const secondData = readPng(secondPath).data;
  return readPng(firstPath).data.every(
    (value, index) => Math.abs(value - secondData[index]) <= MAX_CHANNEL_DIFFERENCE,
  );
}

it('has a 1024-pixel iOS icon without an alpha channel', () => {
  const [{ filename }] = JSON.parse(readText(`${ICON_SET_DIRECTORY}/Contents.json`)).images;

  const { width, height, alpha } = readPng(`${ICON_SET_DIRECTORY}/${filename}`);

  expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
});

it.each(['foreground', 'monochrome'])(
  "keeps Android's %s layer in the 66 dp circle that every launcher shows",
  layerName => {
    // One pixel is one dp at this density.
    const { data, width } = readPng(
      `android/app/src/main/res/mipmap-mdpi/ic_launcher_${layerName}.png`,
    );

    const visibleRadii = Array.from({ length: width * width }, (_, index) => index)
      .filter(index => data[index * 4 + 3] > 0)
      .map(index => Math.hypot((index % width) - 53.5, Math.floor(index / width) - 53.5));

    expect(Math.max(...visibleRadii)).toBeLessThanOrEqual(33);
  },
);

describe('npm run generate:icons', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'keyhue-icons-'));

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('leaves no stale icon', () => {
    const scriptPath = 'scripts/icons/generateIcons.ts';
    execFileSync(process.execPath, ['--import', 'tsx', scriptPath, outputDirectory]);

    const stalePaths = listFiles(outputDirectory, /\.png$/)
      .map(filePath => path.relative(outputDirectory, filePath))
      .filter(filePath => !arePngsSimilar(filePath, path.join(outputDirectory, filePath)));

    expect(stalePaths).toEqual([]);
  });
});
