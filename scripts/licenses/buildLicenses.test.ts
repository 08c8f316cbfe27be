import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CREDITS, getLicenseParagraphs } from '../../src/screens/about/licenses';
import { buildLicenses, LICENSE_DIRECTORY, OUTPUT_PATH, splitParagraphs } from './buildLicenses';

const licenseIds = readdirSync(LICENSE_DIRECTORY).map(fileName => path.parse(fileName).name);

function listWords(text) {
  return text.split(/\s+/).filter(word => !/^[-=]*$/.test(word));
}

it('leaves no stale licence file after npm run generate', () => {
  expect(readFileSync(OUTPUT_PATH, 'utf8')).toBe(buildLicenses());
});

it('credits each licence in assets/licenses, and no other', () => {
  expect(CREDITS.map(credit => credit.licenseId).sort()).toEqual([...licenseIds].sort());
});

it.each(licenseIds)('keeps every word of the %s licence, in order', licenseId => {
  const sourceText = readFileSync(path.join(LICENSE_DIRECTORY, `${licenseId}.txt`), 'utf8');

  expect(listWords(getLicenseParagraphs(licenseId).join(' '))).toEqual(listWords(sourceText));
});

it('joins the hard-wrapped lines of a paragraph', () => {
  expect(splitParagraphs('One\r\ntwo. \r\n\r\nThree.\r\n')).toEqual(['One two.', 'Three.']);
});

it('separates a heading from the paragraph below it', () => {
  expect(splitParagraphs('PREAMBLE\nThe goals')).toEqual(['PREAMBLE', 'The goals']);
});
