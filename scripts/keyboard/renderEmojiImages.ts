// Draws each emoji in Chromium, for the Java2D screenshots: Java2D cannot draw colour fonts.
import { mkdirSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../../e2e/support/chromium';
import { EMOJI_CATEGORY_IDS } from '../../src/domain/keyboard/key';
import { buildEmojis } from './buildEmojis';

const OUTPUT_DIRECTORY = 'build/emoji-images';

/**
 * Runs in the page, and returns null for an emoji that the installed font lacks. The font size
 * equals EmojiImages.FONT_SIZE in the Kotlin tests.
 */
function drawDataUrls(texts: string[]): (string | null)[] {
  const canvas = Object.assign(document.createElement('canvas'), { width: 80, height: 80 });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  Object.assign(context, { font: '60px "Noto Color Emoji", sans-serif', textAlign: 'center' });
  const emojiWidth = context.measureText('😀').width;
  return texts.map(text => {
    context.clearRect(0, 0, canvas.width, canvas.height);
    context.fillText(text, 40, 60);
    const hasPixels = context.getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean);
    return hasPixels && context.measureText(text).width === emojiWidth ? canvas.toDataURL() : null;
  });
}

async function renderEmojiImages(): Promise<void> {
  const texts = EMOJI_CATEGORY_IDS.flatMap(buildEmojis).flatMap(emoji => [
    emoji.text,
    ...(emoji.skinTones ?? []),
  ]);
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const dataUrls = await (await browser.newPage()).evaluate(drawDataUrls, texts);
  await browser.close();

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  texts.forEach((text, index) => {
    const filePath = `${OUTPUT_DIRECTORY}/${Buffer.from(text).toString('hex')}.png`;
    const base64 = dataUrls[index]?.split(',')[1];
    if (base64) {
      writeFileSync(filePath, base64, 'base64');
    }
  });
}

renderEmojiImages();
